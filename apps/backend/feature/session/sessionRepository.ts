import type { AttendanceSource } from "@lednacek/domain/vocabulary";
import { attendances, sessions } from "@lednacek/drizzle/schema/sessions";
import { and, eq, sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { once, onlyRow } from "../../infra/database/queryTools";

export type SessionRow = typeof sessions.$inferSelect;

/** A session, and how one user's presence was recorded if they came. */
export type OwnSessionRow = {
  session: SessionRow;
  source: AttendanceSource | null;
};

/** Joins a session to the attendance of the user in the placeholder `userId`. */
export const isOwnAttendance = and(
  eq(attendances.sessionId, sessions.id),
  eq(attendances.userId, sql.placeholder("userId")),
);

export function makeSessionRepository(database: Database) {
  const listOwnQuery = once(() =>
    database
      .select({ session: sessions, source: attendances.source })
      .from(sessions)
      .leftJoin(attendances, isOwnAttendance)
      .where(eq(sessions.seasonId, sql.placeholder("seasonId")))
      .orderBy(sessions.startsAt)
      .prepare("list_own_sessions_of_season"),
  );

  return {
    listOwn: (seasonId: string, userId: string): Promise<OwnSessionRow[]> =>
      listOwnQuery().execute({ seasonId, userId }),

    async find(sessionId: string): Promise<SessionRow | undefined> {
      const [session] = await database
        .select()
        .from(sessions)
        .where(eq(sessions.id, sessionId));
      return session;
    },

    countOneOffs: (seasonId: string): Promise<number> =>
      database.$count(
        sessions,
        and(eq(sessions.seasonId, seasonId), eq(sessions.oneOff, true)),
      ),

    insert: (values: typeof sessions.$inferInsert): Promise<SessionRow> =>
      database.insert(sessions).values(values).returning().then(onlyRow),

    async update(
      sessionId: string,
      changes: Partial<Pick<SessionRow, "cancelReason" | "waterC">>,
    ): Promise<void> {
      await database
        .update(sessions)
        .set(changes)
        .where(eq(sessions.id, sessionId));
    },

    async remove(sessionId: string): Promise<void> {
      await database.delete(sessions).where(eq(sessions.id, sessionId));
    },
  };
}
