import type { MembershipState, Role } from "@lednacek/domain/vocabulary";
import { activities } from "@lednacek/drizzle/schema/activities";
import { memberships } from "@lednacek/drizzle/schema/memberships";
import { and, eq, sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { once } from "../../infra/database/queryTools";

export type ActivityRow = typeof activities.$inferSelect;

/** An activity, and how one user stands to it. */
export type Access = {
  activity: ActivityRow;
  membership: { role: Role; state: MembershipState } | null;
};

export function makeAccessRepository(database: Database) {
  const findQuery = once(() =>
    database
      .select({
        activity: activities,
        membership: { role: memberships.role, state: memberships.state },
      })
      .from(activities)
      .leftJoin(
        memberships,
        and(
          eq(memberships.activityId, activities.id),
          eq(memberships.userId, sql.placeholder("userId")),
        ),
      )
      .where(eq(activities.id, sql.placeholder("activityId")))
      .prepare("find_access"),
  );

  async function find(
    activityId: string,
    userId: string,
  ): Promise<Access | undefined> {
    const [access] = await findQuery().execute({ activityId, userId });
    return access;
  }

  return {
    find,

    async lockAndFind(
      activityId: string,
      userId: string,
    ): Promise<Access | undefined> {
      await database
        .select({ id: activities.id })
        .from(activities)
        .where(eq(activities.id, activityId))
        .for("no key update");
      // A statement of its own, so that it sees what the lock's last holder did to the membership.
      return find(activityId, userId);
    },
  };
}
