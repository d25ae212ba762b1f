import { activities } from "@lednacek/drizzle/schema/activities";
import {
  membershipPeriods,
  memberships,
} from "@lednacek/drizzle/schema/memberships";
import { reports } from "@lednacek/drizzle/schema/reports";
import { users } from "@lednacek/drizzle/schema/users";
import type { OwnedActivity } from "@lednacek/types/user";
import {
  and,
  desc,
  eq,
  exists,
  inArray,
  lte,
  ne,
  not,
  type SQL,
} from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { inCzechOrder } from "../../infra/database/queryTools";
import { independentIfBornBy, isActiveUser } from "./userRepository";

export function makeDeletionRepository(database: Database) {
  function isActivityOf(userId: string): SQL {
    const joined = database
      .select({ id: memberships.activityId })
      .from(memberships)
      .where(eq(memberships.userId, userId));
    return inArray(activities.id, joined);
  }

  function othersEverJoined(userId: string): SQL {
    return exists(
      database
        .select()
        .from(membershipPeriods)
        .where(
          and(
            eq(membershipPeriods.activityId, activities.id),
            ne(membershipPeriods.userId, userId),
          ),
        ),
    );
  }

  function hasSuccessor(now: Date): SQL {
    return exists(
      database
        .select({ id: users.id })
        .from(memberships)
        .innerJoin(users, eq(users.id, memberships.userId))
        .where(
          and(
            eq(memberships.activityId, activities.id),
            eq(activities.hidden, false),
            eq(memberships.state, "active"),
            ne(memberships.role, "owner"),
            lte(users.birthDate, independentIfBornBy(now)),
            isActiveUser(now),
          ),
        ),
    );
  }

  return {
    /** Those that can be handed over come first: they ask for a decision. */
    async listOwned(userId: string, now: Date): Promise<OwnedActivity[]> {
      const owned = await database
        .select({
          id: activities.id,
          name: activities.name,
          isShared: othersEverJoined(userId).mapWith(Boolean),
          canHandOver: hasSuccessor(now).mapWith(Boolean),
        })
        .from(memberships)
        .innerJoin(activities, eq(activities.id, memberships.activityId))
        .where(
          and(eq(memberships.userId, userId), eq(memberships.role, "owner")),
        )
        .orderBy(desc(hasSuccessor(now)), inCzechOrder(activities.name));
      return owned.map(({ isShared, ...activity }) => ({
        ...activity,
        fate: isShared ? "archived" : "deleted",
      }));
    },

    /** In the order of their ids, so that two deletions never wait for each other. */
    async lockActivitiesOf(userId: string): Promise<void> {
      await database
        .select({ id: activities.id })
        .from(activities)
        .where(isActivityOf(userId))
        .orderBy(activities.id)
        .for("no key update");
    },

    /** Their own, and those that have outlived their owner and every other member. */
    async removeUnsharedActivities(userId: string): Promise<void> {
      await database
        .delete(activities)
        .where(and(isActivityOf(userId), not(othersEverJoined(userId))));
    },

    async removeReportsAbout(userId: string): Promise<void> {
      await database.delete(reports).where(eq(reports.subjectId, userId));
    },
  };
}
