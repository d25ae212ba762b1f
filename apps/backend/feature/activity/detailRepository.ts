import { memberships } from "@lednacek/drizzle/schema/memberships";
import { attendances, sessions } from "@lednacek/drizzle/schema/sessions";
import { users } from "@lednacek/drizzle/schema/users";
import { and, eq, gte, sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { once, onlyRow } from "../../infra/database/queryTools";
import { isActiveUser } from "../account/userRepository";

const NEXT_SESSIONS = 5;

export function makeDetailRepository(database: Database) {
  const nextSessionsQuery = once(() =>
    database
      .select({ session: sessions, attendanceId: attendances.id })
      .from(sessions)
      .leftJoin(
        attendances,
        and(
          eq(attendances.sessionId, sessions.id),
          eq(attendances.userId, sql.placeholder("userId")),
        ),
      )
      .where(
        and(
          eq(sessions.activityId, sql.placeholder("activityId")),
          gte(sessions.closesAt, sql.placeholder("now")),
        ),
      )
      .orderBy(sessions.startsAt)
      .limit(NEXT_SESSIONS)
      .prepare("list_next_sessions_of_activity"),
  );

  return {
    nextSessions(activityId: string, userId: string, now: Date) {
      return nextSessionsQuery().execute({ activityId, userId, now });
    },

    people(activityId: string, now: Date) {
      const { state, role, userId } = memberships;
      const isShown = isActiveUser(now);
      return database
        .select({
          memberCount: sql<number>`count(*) filter (where ${state} = 'active' and ${isShown})::int`,
          requestCount: sql<number>`count(*) filter (where ${state} = 'pending' and ${isShown})::int`,
          ownerId: sql<
            string | null
          >`min(${userId}::text) filter (where ${role} = 'owner')`,
        })
        .from(memberships)
        .innerJoin(users, eq(users.id, userId))
        .where(eq(memberships.activityId, activityId))
        .then(onlyRow);
    },
  };
}
