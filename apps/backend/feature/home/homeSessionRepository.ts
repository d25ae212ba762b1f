import { attendances, sessions } from "@lednacek/drizzle/schema/sessions";
import { and, gte, lte, sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { once } from "../../infra/database/queryTools";
import { isOwnAttendance } from "../session/sessionRepository";

const given = {
  activityIds: sql.placeholder("activityIds"),
  seasonIds: sql.placeholder("seasonIds"),
  midnight: sql.placeholder("midnight"),
  now: sql.placeholder("now"),
};

function prepareAgenda(database: Database) {
  // Each activity with the start of its next session that has yet to open.
  const horizons = sql`unnest(${given.activityIds}::uuid[]) as activity(id)
    left join lateral (
      select starts_at from ${sessions}
      where activity_id = activity.id and cancel_reason is null
        and closes_at > ${given.now} and opens_at > ${given.now}
      order by closes_at limit 1
    ) as horizon on true`;

  return database
    .select({ session: sessions, source: attendances.source })
    .from(sessions)
    .innerJoin(sql`(${horizons})`, sql`activity.id = ${sessions.activityId}`)
    .leftJoin(attendances, isOwnAttendance)
    .where(
      and(
        gte(sessions.closesAt, sql`${given.midnight}`),
        lte(sessions.startsAt, sql`coalesce(horizon.starts_at, 'infinity')`),
      ),
    )
    .orderBy(sessions.startsAt)
    .prepare("list_home_agenda");
}

function prepareHistory(database: Database) {
  return database
    .select({
      activityId: sessions.activityId,
      startsAt: sessions.startsAt,
      closesAt: sessions.closesAt,
      cancelReason: sessions.cancelReason,
      source: attendances.source,
    })
    .from(sessions)
    .leftJoin(attendances, isOwnAttendance)
    .where(
      and(
        sql`${sessions.seasonId} = any(${given.seasonIds})`,
        lte(sessions.opensAt, sql`${given.now}`),
      ),
    )
    .orderBy(sessions.startsAt)
    .prepare("list_home_history");
}

export function makeHomeSessionRepository(database: Database) {
  const agendaQuery = once(() => prepareAgenda(database));
  const historyQuery = once(() => prepareHistory(database));

  return {
    /** Today's sessions and those after them, up to each activity's next to open. */
    listAgenda: (values: {
      userId: string;
      activityIds: string[];
      midnight: Date;
      now: Date;
    }) => agendaQuery().execute(values),

    /** What the score needs of each session that has opened in these seasons. */
    listHistory: (values: { userId: string; seasonIds: string[]; now: Date }) =>
      historyQuery().execute(values),
  };
}

export type HistoryRow = Awaited<
  ReturnType<ReturnType<typeof prepareHistory>["execute"]>
>[number];
