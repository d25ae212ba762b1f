import { activities } from "@lednacek/drizzle/schema/activities";
import { calendarSubscriptions } from "@lednacek/drizzle/schema/calendarSubscriptions";
import { users } from "@lednacek/drizzle/schema/users";
import { and, eq, not } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { isActiveUser } from "../account/userRepository";
import type { ActivityRow } from "../activity/accessRepository";
import type { MembershipKey } from "../membership/membershipRepository";

function hasKey({ activityId, userId }: MembershipKey) {
  return and(
    eq(calendarSubscriptions.activityId, activityId),
    eq(calendarSubscriptions.userId, userId),
  );
}

export function makeSubscriptionRepository(database: Database) {
  async function findSecret(key: MembershipKey): Promise<string | undefined> {
    const [subscription] = await database
      .select()
      .from(calendarSubscriptions)
      .where(hasKey(key));
    return subscription?.secret;
  }

  return {
    findSecret,

    async findActivity(
      secret: string,
      now: Date,
    ): Promise<ActivityRow | undefined> {
      const [found] = await database
        .select({ activity: activities })
        .from(calendarSubscriptions)
        .innerJoin(
          activities,
          eq(activities.id, calendarSubscriptions.activityId),
        )
        .innerJoin(users, eq(users.id, calendarSubscriptions.userId))
        .where(
          and(
            eq(calendarSubscriptions.secret, secret),
            not(activities.hidden),
            isActiveUser(now),
          ),
        );
      return found?.activity;
    },

    /** Gives the secret that stands afterwards. */
    async keepOrInsert(key: MembershipKey, secret: string): Promise<string> {
      const existing = await findSecret(key);
      if (existing) return existing;
      await database.insert(calendarSubscriptions).values({ ...key, secret });
      return secret;
    },

    async remove(key: MembershipKey): Promise<void> {
      await database.delete(calendarSubscriptions).where(hasKey(key));
    },
  };
}
