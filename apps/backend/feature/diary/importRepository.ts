import { deletedImports, diaryEntries } from "@lednacek/drizzle/schema/diary";
import { attendances, sessions } from "@lednacek/drizzle/schema/sessions";
import {
  and,
  eq,
  isNotNull,
  not,
  notExists,
  type SQLWrapper,
  sql,
} from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { wholeRow } from "../../infra/database/wholeRow";
import type { EntryRow } from "./entryRepository";

/** A subquery or `with` query whose rows are attendances. */
type Attended = SQLWrapper & Record<"id" | "sessionId" | "userId", SQLWrapper>;

const isDraft = not(diaryEntries.userEdited);

/**
 * The statement that gives each of these attendances its draft, if it is a cold-water one and has
 * never had one. A check-in makes it a part of the statement that stores the attendance.
 */
export function insertDrafts(
  database: Database,
  attended: Attended,
  now: SQLWrapper,
) {
  const draft = wholeRow(diaryEntries, {
    id: sql`gen_random_uuid()`,
    userId: attended.userId,
    type: sql`'outdoorSwim'`,
    at: sessions.startsAt,
    source: sql`'attendance'`,
    sessionId: sessions.id,
    attendanceId: attended.id,
    placeName: sessions.placeName,
    waterC: sessions.waterC,
    airFromForecast: sql`false`,
    photoIds: sql`'{}'`,
    userEdited: sql`false`,
    updatedAt: now,
  });
  const isMissingFrom = (table: typeof diaryEntries | typeof deletedImports) =>
    sql`not exists (select from ${table}
      where ${table.sessionId} = ${sessions.id} and ${table.userId} = ${attended.userId})`;

  // The lock waits for a water temperature that is being recorded at this moment.
  const drafts = sql`
    select ${draft} from ${attended} join ${sessions} on ${sessions.id} = ${attended.sessionId}
    where ${sessions.kind} = 'coldWater'
      and ${isMissingFrom(diaryEntries)}
      and ${isMissingFrom(deletedImports)}
    for share of ${sessions}`;
  return database
    .insert(diaryEntries)
    .select(drafts)
    .onConflictDoNothing()
    .returning({ id: diaryEntries.id });
}

/** Keeps drafts in step with attendance. Make it on the transaction that changes the attendance. */
export function makeImportRepository(database: Database) {
  return {
    /** Gives the number of drafts added. */
    async importMissing(userId: string, now: Date): Promise<number> {
      const attended = database
        .select()
        .from(attendances)
        .where(eq(attendances.userId, userId))
        .as("attended");
      const added = await insertDrafts(database, attended, sql.param(now));
      return added.length;
    },

    /** Removes the drafts whose attendance is gone, and gives their number. */
    async removeUnattended(userId: string): Promise<number> {
      const attendance = database
        .select()
        .from(attendances)
        .where(
          and(
            eq(attendances.sessionId, diaryEntries.sessionId),
            eq(attendances.userId, userId),
          ),
        );
      const removed = await database
        .delete(diaryEntries)
        .where(
          and(
            eq(diaryEntries.userId, userId),
            isDraft,
            isNotNull(diaryEntries.sessionId),
            notExists(attendance),
          ),
        )
        .returning({ id: diaryEntries.id });
      return removed.length;
    },

    async carryWaterTemperature(
      sessionId: string,
      waterC: number | null,
      now: Date,
    ): Promise<void> {
      await database
        .update(diaryEntries)
        .set({ waterC, updatedAt: now })
        .where(and(eq(diaryEntries.sessionId, sessionId), isDraft));
    },

    async find(
      userId: string,
      sessionId: string,
    ): Promise<EntryRow | undefined> {
      const [entry] = await database
        .select()
        .from(diaryEntries)
        .where(
          and(
            eq(diaryEntries.sessionId, sessionId),
            eq(diaryEntries.userId, userId),
          ),
        );
      return entry;
    },

    async rememberDeleted(userId: string, sessionId: string): Promise<void> {
      await database
        .insert(deletedImports)
        .values({ userId, sessionId })
        .onConflictDoNothing();
    },
  };
}
