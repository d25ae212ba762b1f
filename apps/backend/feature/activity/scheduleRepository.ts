import type { CalendarDate } from "@lednacek/domain/calendarDate";
import type { StoredSession } from "@lednacek/domain/scheduleChange";
import { seasons } from "@lednacek/drizzle/schema/activities";
import { attendances, sessions } from "@lednacek/drizzle/schema/sessions";
import { shelvedSessions } from "@lednacek/drizzle/schema/shelvedSessions";
import {
  and,
  between,
  eq,
  exists,
  gt,
  gte,
  inArray,
  isNull,
  lte,
  type SQL,
  sql,
} from "drizzle-orm";

import type { Database } from "../../infra/database/database";

export type NewSessionRow = typeof sessions.$inferInsert;

function isComingOneOff(activityId: string, now: Date): SQL | undefined {
  return and(
    eq(sessions.activityId, activityId),
    eq(sessions.oneOff, true),
    gt(sessions.opensAt, now),
  );
}

/** Writes an activity's stored sessions. Use it in a transaction that has locked the activity. */
export function makeScheduleRepository(transaction: Database) {
  const isAttended = exists(
    transaction
      .select({ id: attendances.id })
      .from(attendances)
      .where(eq(attendances.sessionId, sessions.id)),
  );

  /** Waits for the check-ins under way, so that the next statement sees their attendances. */
  async function lock(condition: SQL | undefined): Promise<void> {
    await transaction
      .select({ id: sessions.id })
      .from(sessions)
      .where(condition)
      .for("update");
  }

  return {
    async lockFrom(
      activityId: string,
      date: CalendarDate,
    ): Promise<StoredSession[]> {
      const fromDate = and(
        eq(sessions.activityId, activityId),
        gte(sessions.date, date),
      );
      await lock(fromDate);
      return transaction
        .select({
          id: sessions.id,
          date: sessions.date,
          opensAt: sessions.opensAt,
          oneOff: sessions.oneOff,
          isAttended: sql<boolean>`${isAttended}`,
        })
        .from(sessions)
        .where(fromDate);
    },

    async hasOpenedSession(seasonId: string, now: Date): Promise<boolean> {
      const opened = await transaction.$count(
        sessions,
        and(eq(sessions.seasonId, seasonId), lte(sessions.opensAt, now)),
      );
      return opened > 0;
    },

    /** A session that is stored already keeps its cancellation and its sent reminder. */
    async save(rows: NewSessionRow[]): Promise<void> {
      if (rows.length === 0) return;
      await transaction
        .insert(sessions)
        .values(rows)
        .onConflictDoUpdate({
          target: sessions.id,
          set: {
            seasonId: sql`excluded.season_id`,
            endsAt: sql`excluded.ends_at`,
            opensAt: sql`excluded.opens_at`,
            closesAt: sql`excluded.closes_at`,
            kind: sql`excluded.kind`,
            placeName: sql`excluded.place_name`,
          },
        });
    },

    /** A one-off with no pin of its own moves with the activity, so its place's name must too. */
    async renameUsualPlace(
      activityId: string,
      placeName: string,
      now: Date,
    ): Promise<void> {
      await transaction
        .update(sessions)
        .set({ placeName })
        .where(and(isComingOneOff(activityId, now), isNull(sessions.lat)));
    },

    /** After the seasons' dates have moved, a one-off counts in the season that it now falls in. */
    async followSeasons(activityId: string, now: Date): Promise<void> {
      await transaction
        .update(sessions)
        .set({ seasonId: sql`${seasons.id}` })
        .from(seasons)
        .where(
          and(
            isComingOneOff(activityId, now),
            eq(seasons.activityId, activityId),
            between(sessions.date, seasons.startDate, seasons.endDate),
          ),
        );
    },

    async remove(ids: string[]): Promise<void> {
      if (ids.length === 0) return;
      await transaction.delete(sessions).where(inArray(sessions.id, ids));
    },

    async shelve(activityId: string, now: Date): Promise<void> {
      const stillAhead = and(
        eq(sessions.activityId, activityId),
        gte(sessions.closesAt, now),
      );
      await lock(stillAhead);
      await transaction.execute(sql`
        with removed as (
          delete from ${sessions} where ${stillAhead} and not ${isAttended} returning *
        )
        insert into ${shelvedSessions} (id, activity_id, session)
        select id, activity_id, to_jsonb(removed) from removed`);
    },

    /** Sessions that ended on the shelf are dropped, so they are nobody's absence. */
    async unshelve(activityId: string, now: Date): Promise<void> {
      await transaction.execute(sql`
        with removed as (
          delete from ${shelvedSessions} where activity_id = ${activityId} returning session
        )
        insert into ${sessions}
        select restored.*
        from removed, jsonb_populate_record(null::${sessions}, removed.session) as restored
        where restored.ends_at > ${now}`);
    },
  };
}
