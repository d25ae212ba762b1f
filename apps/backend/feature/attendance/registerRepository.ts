import type { DateRange } from "@lednacek/domain/calendarDate";
import {
  ATTENDANCE_SOURCES,
  type AttendanceSource,
} from "@lednacek/domain/vocabulary";
import { memberships } from "@lednacek/drizzle/schema/memberships";
import { attendances, sessions } from "@lednacek/drizzle/schema/sessions";
import { users } from "@lednacek/drizzle/schema/users";
import { and, between, eq, lte, sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { inCzechOrder } from "../../infra/database/queryTools";
import { isActiveUser } from "../account/userRepository";
import type { SessionRow } from "../session/sessionRepository";
import { periodsOfMembership } from "./periodRepository";

export type SessionFilter = { seasonId: string } | DateRange;

/** One user's attendance, with a digit for each session: `{ checkIn: "110", administrator: "001" }`. */
type Sources = Partial<Record<AttendanceSource, string>>;

export function sourceAt(
  sources: Sources,
  index: number,
): AttendanceSource | null {
  return (
    ATTENDANCE_SOURCES.find((source) => sources[source]?.[index] === "1") ??
    null
  );
}

export function makeRegisterRepository(database: Database) {
  return {
    listOpenedSessions(
      activityId: string,
      filter: SessionFilter,
      now: Date,
    ): Promise<SessionRow[]> {
      const isWanted =
        "seasonId" in filter
          ? eq(sessions.seasonId, filter.seasonId)
          : between(sessions.date, filter.from, filter.to);
      return database
        .select()
        .from(sessions)
        .where(
          and(
            eq(sessions.activityId, activityId),
            isWanted,
            lte(sessions.opensAt, now),
          ),
        )
        .orderBy(sessions.startsAt);
    },

    /** Former members and applicants too. Somebody who never got in has no periods. */
    listMembers(activityId: string, now: Date) {
      return database
        .select({
          userId: users.id,
          displayName: users.displayName,
          state: memberships.state,
          periods: periodsOfMembership,
        })
        .from(memberships)
        .innerJoin(users, eq(users.id, memberships.userId))
        .where(and(eq(memberships.activityId, activityId), isActiveUser(now)))
        .orderBy(inCzechOrder(users.displayName), users.id);
    },

    /** One row a user and not one an attendance, of which a large club has 75,000. */
    async sourcesByUser(sessionIds: string[]): Promise<Map<string, Sources>> {
      const zeros = "0".repeat(sessionIds.length);
      const { rows } = await database.execute<{
        userId: string;
        sources: Sources;
      }>(sql`
        select user_id as "userId", json_object_agg(source, digits) as sources
        from (
          select user_id, source, bit_or(set_bit(${zeros}::varbit, asked.position::int - 1, 1)) as digits
          from unnest(${sql.param(sessionIds)}::text[]) with ordinality as asked(id, position)
          join ${attendances} on session_id = asked.id
          group by user_id, source
        ) as attended
        group by user_id`);
      return new Map(rows.map((row) => [row.userId, row.sources]));
    },
  };
}
