import { memberships } from "@lednacek/drizzle/schema/memberships";
import { users } from "@lednacek/drizzle/schema/users";
import { and, eq, inArray, type SQL, sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { inCzechOrder, once } from "../../infra/database/queryTools";
import { independentIfBornBy, isActiveUser } from "../account/userRepository";
import type { MembershipKey } from "./membershipRepository";

/** An activity's members and applicants, as far as others may see them. */
export function makeRosterRepository(database: Database) {
  function selectPeople(condition?: SQL) {
    return database
      .select({
        userId: users.id,
        displayName: users.displayName,
        birthDate: users.birthDate,
        role: memberships.role,
        state: memberships.state,
        since: memberships.since,
        needsApproval: memberships.needsApproval,
      })
      .from(memberships)
      .innerJoin(users, eq(users.id, memberships.userId))
      .where(
        and(
          eq(memberships.activityId, sql.placeholder("activityId")),
          inArray(memberships.state, ["active", "pending"]),
          isActiveUser(sql.placeholder("bornBy")),
          condition,
        ),
      );
  }

  const listQuery = once(() =>
    selectPeople()
      .orderBy(inCzechOrder(users.displayName), users.id)
      .prepare("list_members_and_applicants"),
  );

  async function findWhere(condition: SQL, activityId: string, now: Date) {
    const [person] = await selectPeople(condition).execute({
      activityId,
      bornBy: independentIfBornBy(now),
    });
    return person;
  }

  return {
    list: (activityId: string, now: Date) =>
      listQuery().execute({ activityId, bornBy: independentIfBornBy(now) }),

    find: ({ activityId, userId }: MembershipKey, now: Date) =>
      findWhere(eq(users.id, userId), activityId, now),

    findOwner: (activityId: string, now: Date) =>
      findWhere(eq(memberships.role, "owner"), activityId, now),
  };
}
