import { memberships } from "@lednacek/drizzle/schema/memberships";
import { users } from "@lednacek/drizzle/schema/users";
import { and, eq, inArray, type SQL } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { inCzechOrder } from "../../infra/database/queryTools";
import { isActiveUser } from "../account/userRepository";
import type { MembershipKey } from "./membershipRepository";

/** An activity's members and applicants, as far as others may see them. */
export function makeRosterRepository(database: Database) {
  function selectPeople(activityId: string, now: Date, condition?: SQL) {
    return database
      .select({
        userId: users.id,
        displayName: users.displayName,
        birthDate: users.birthDate,
        role: memberships.role,
        state: memberships.state,
        stateChangedAt: memberships.stateChangedAt,
        needsApproval: memberships.needsApproval,
      })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(
        and(
          eq(memberships.activityId, activityId),
          inArray(memberships.state, ["active", "pending"]),
          isActiveUser(now),
          condition,
        ),
      );
  }

  return {
    list: (activityId: string, now: Date) =>
      selectPeople(activityId, now).orderBy(
        inCzechOrder(users.displayName),
        users.id,
      ),

    async find({ activityId, userId }: MembershipKey, now: Date) {
      const [person] = await selectPeople(
        activityId,
        now,
        eq(users.id, userId),
      );
      return person;
    },

    async findOwner(activityId: string, now: Date) {
      const [owner] = await selectPeople(
        activityId,
        now,
        eq(memberships.role, "owner"),
      );
      return owner;
    },
  };
}
