import { pragueSpan, toPragueDate } from "@lednacek/domain/pragueTime";
import { type Statistics, statisticsOf } from "@lednacek/domain/statistics";
import { ENTRY_TYPES } from "@lednacek/domain/vocabulary";
import { currentStreak } from "@lednacek/domain/weekStreak";
import type {
  Highlights,
  StatisticsQuery,
  Streaks,
  TypeStreak,
} from "@lednacek/types/statistics";

import type { Dependencies } from "../../dependencies";
import { makeStatisticsRepository } from "./statisticsRepository";

const MAX_OFFERED_PHOTOS = 12;

function longestFirst(first: TypeStreak, second: TypeStreak): number {
  const activeWeeks = ({ recentWeeks }: TypeStreak) =>
    recentWeeks.filter(Boolean).length;
  return second.weeks - first.weeks || activeWeeks(second) - activeWeeks(first);
}

export function makeStatisticsUsecase({ database, clock }: Dependencies) {
  const statistics = makeStatisticsRepository(database);

  return {
    async ofPeriod(
      userId: string,
      { type, ...range }: StatisticsQuery,
    ): Promise<Statistics> {
      const entries = await statistics.listEntries({
        userId,
        type,
        ...pragueSpan(range),
      });
      return statisticsOf(entries, range);
    },

    async highlights(
      userId: string,
      { type, ...range }: StatisticsQuery,
    ): Promise<Highlights> {
      const filter = { userId, type, ...pragueSpan(range) };
      const [placeName, photoIds] = await Promise.all([
        statistics.mostVisitedPlace(filter),
        statistics.newestPhotoIds(filter, MAX_OFFERED_PHOTOS),
      ]);
      return { placeName, photoIds };
    },

    async streaks(userId: string): Promise<Streaks> {
      const weeks = await statistics.listWeeksWithEntry(userId);
      const today = toPragueDate(clock());
      const streaks = ENTRY_TYPES.map((type) => {
        const mondays = weeks.find((row) => row.type === type)?.mondays ?? [];
        return { type, ...currentStreak(mondays, today) };
      });
      return { streaks: streaks.sort(longestFirst) };
    },
  };
}
