import type { CalendarDate } from "@lednacek/domain/calendarDate";
import type { CountedEntry } from "@lednacek/domain/statistics";
import type { EntryType } from "@lednacek/domain/vocabulary";
import { diaryEntries } from "@lednacek/drizzle/schema/diary";
import {
  and,
  count,
  desc,
  eq,
  gte,
  isNotNull,
  lt,
  max,
  sql,
} from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { once, onlyRow } from "../../infra/database/queryTools";

type PeriodFilter = { userId: string; type: EntryType; start: Date; end: Date };

const { placeholder } = sql;
const wallClock = sql`(${diaryEntries.at} at time zone 'Europe/Prague')`;
const isOwn = eq(diaryEntries.userId, placeholder("userId"));
const isInPeriod = and(
  isOwn,
  eq(diaryEntries.type, placeholder("type")),
  gte(diaryEntries.at, placeholder("start")),
  lt(diaryEntries.at, placeholder("end")),
);

// Node reads one JSON value faster than the rows one by one.
const countedEntries = sql<CountedEntry[] | null>`json_agg(json_build_object(
  'date', ${wallClock}::date,
  'waterC', ${diaryEntries.waterC},
  'durationSec', ${diaryEntries.durationSec},
  'distanceM', ${diaryEntries.distanceM},
  'feelBefore', ${diaryEntries.feelBefore},
  'feelAfter', ${diaryEntries.feelAfter}) order by ${diaryEntries.at})`;

export function makeStatisticsRepository(database: Database) {
  const entriesQuery = once(() =>
    database
      .select({ entries: countedEntries })
      .from(diaryEntries)
      .where(isInPeriod)
      .prepare("list_counted_entries"),
  );

  const weeksQuery = once(() => {
    const monday = sql`date_trunc('week', ${wallClock})::date`.as("monday");
    const weeks = database
      .selectDistinct({ type: diaryEntries.type, monday })
      .from(diaryEntries)
      .where(isOwn)
      .as("weeks");
    return database
      .select({
        type: weeks.type,
        mondays: sql<CalendarDate[]>`json_agg(${weeks.monday})`,
      })
      .from(weeks)
      .groupBy(weeks.type)
      .prepare("list_weeks_with_entry");
  });

  return {
    async listEntries(filter: PeriodFilter): Promise<CountedEntry[]> {
      return onlyRow(await entriesQuery().execute(filter)).entries ?? [];
    },

    listWeeksWithEntry(
      userId: string,
    ): Promise<{ type: EntryType; mondays: CalendarDate[] }[]> {
      return weeksQuery().execute({ userId });
    },

    async mostVisitedPlace(filter: PeriodFilter): Promise<string | null> {
      const [place] = await database
        .select({ name: diaryEntries.placeName })
        .from(diaryEntries)
        .where(and(isInPeriod, isNotNull(diaryEntries.placeName)))
        .groupBy(diaryEntries.placeName)
        .orderBy(desc(count()), desc(max(diaryEntries.at)))
        .limit(1)
        .execute(filter);
      return place?.name ?? null;
    },

    async newestPhotoIds(
      filter: PeriodFilter,
      limit: number,
    ): Promise<string[]> {
      const entries = await database
        .select({ photoIds: diaryEntries.photoIds })
        .from(diaryEntries)
        .where(and(isInPeriod, sql`${diaryEntries.photoIds} <> '{}'`))
        .orderBy(desc(diaryEntries.at))
        .limit(limit)
        .execute(filter);
      return entries.flatMap((entry) => entry.photoIds).slice(0, limit);
    },
  };
}
