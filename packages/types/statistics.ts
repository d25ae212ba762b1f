import { ENTRY_TYPES, type EntryType } from "@lednacek/domain/vocabulary";
import type { WeekStreak } from "@lednacek/domain/weekStreak";
import { z } from "zod";

import { dateRangeSchema } from "./dateFields";

export const statisticsQuerySchema = dateRangeSchema.safeExtend({
  type: z.enum(ENTRY_TYPES),
});
export type StatisticsQuery = z.infer<typeof statisticsQuerySchema>;

export type TypeStreak = WeekStreak & { type: EntryType };

/** One for each entry type, the longest first. */
export type Streaks = { streaks: TypeStreak[] };

/** What a period's share image can show beside its figures. */
export type Highlights = {
  /** The most visited place. */
  placeName: string | null;
  /** The newest photos. */
  photoIds: string[];
};
