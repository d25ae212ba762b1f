import { type DateRange, shiftDate } from "@lednacek/domain/calendarDate";
import type { Score } from "@lednacek/domain/consistency";
import { MAX_SEASON_YEARS } from "@lednacek/domain/season";
import { t } from "@lednacek/i18n";
import { z } from "zod";

import { dateRangeSchema } from "./dateFields";
import type { Season, Session } from "./session";

const gridRangeSchema = dateRangeSchema.refine(
  ({ from, to }) => to <= shiftDate(from, MAX_SEASON_YEARS, "year"),
  {
    path: ["to"],
    error: t("attendance:refusal.rangeTooLong"),
    when: ({ issues }) => issues.length === 0,
  },
);

/** Both dates, or neither for the present season. */
export const gridQuerySchema = z
  .object({ from: z.string().default(""), to: z.string().default("") })
  .transform((range) => (range.from || range.to ? range : undefined))
  .pipe(gridRangeSchema.optional());

export type GridRow = Score & {
  userId: string;
  displayName: string;
  isFormer: boolean;
  /** One for each session, as an index into `MARKS`: a large club has 75,000 of them. */
  marks: number[];
};

export type AttendanceGrid = {
  range: DateRange;
  seasons: Season[];
  /** Those in the range that have opened, earliest first. */
  sessions: Session[];
  rows: GridRow[];
};
