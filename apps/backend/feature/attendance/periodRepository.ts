import type { MembershipPeriod } from "@lednacek/domain/consistency";
import {
  membershipPeriods,
  memberships,
} from "@lednacek/drizzle/schema/memberships";
import { and, eq, sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";

function toPeriods(pairs: [string, string | null][]): MembershipPeriod[] {
  return pairs.map(([joinedAt, leftAt]) => ({
    joinedAt: new Date(joinedAt),
    leftAt: leftAt === null ? null : new Date(leftAt),
  }));
}

/** A column for a query of memberships: each one's periods, in order of time. */
export const periodsOfMembership = sql`(
  select coalesce(json_agg(json_build_array(joined_at, left_at) order by joined_at, left_at), '[]')
  from ${membershipPeriods}
  where ${membershipPeriods.activityId} = ${memberships.activityId}
    and ${membershipPeriods.userId} = ${memberships.userId}
)`.mapWith(toPeriods);

export function makePeriodRepository(database: Database) {
  const { joinedAt, leftAt } = membershipPeriods;

  return {
    list: (activityId: string, userId: string): Promise<MembershipPeriod[]> =>
      database
        .select({ joinedAt, leftAt })
        .from(membershipPeriods)
        .where(
          and(
            eq(membershipPeriods.activityId, activityId),
            eq(membershipPeriods.userId, userId),
          ),
        )
        .orderBy(joinedAt, leftAt),
  };
}
