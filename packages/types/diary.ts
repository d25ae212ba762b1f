import { type ENTRY_SOURCES, ENTRY_TYPES } from "@lednacek/domain/vocabulary";
import { t } from "@lednacek/i18n";
import { z } from "zod";

import { openDateRangeSchema } from "./dateFields";
import {
  idSchema,
  lineSchema,
  orEmpty,
  paragraphsSchema,
  temperatureSchema,
  waterTemperatureSchema,
  wholeNumberSchema,
} from "./fields";

export const MAX_ENTRY_PHOTOS = 4;
export const MAX_DURATION_SEC = 7200;
export const MAX_NOTE_LENGTH = 2000;
export const EARLIEST_ENTRY_DATE = "1970-01-01";

/** `2027-01-09T08:00`, which is Prague time unless it carries an offset. */
export const entryTimeSchema = z.union(
  [
    z.iso.datetime({ local: true, offset: true }),
    // The first insists on seconds before an offset.
    z.iso.datetime({ offset: true, precision: z.TimePrecision.Minute }),
  ],
  t("diary:refusal.time"),
);

const feelingSchema = orEmpty(wholeNumberSchema({ min: 1, max: 5 }));

/** What a user can write into an entry. */
export const entryFieldsSchema = z.object({
  type: z.enum(ENTRY_TYPES),
  at: entryTimeSchema,
  placeName: orEmpty(lineSchema({ min: 1, max: 100 })),
  waterC: orEmpty(waterTemperatureSchema),
  airC: orEmpty(temperatureSchema({ min: -40, max: 45 })),
  /** The forecast's licence asks for a credit wherever its value is shown. */
  airFromForecast: z.boolean().default(false),
  durationSec: orEmpty(wholeNumberSchema({ min: 0, max: MAX_DURATION_SEC })),
  distanceM: orEmpty(wholeNumberSchema({ min: 0, max: 20_000 })),
  feelBefore: feelingSchema,
  feelAfter: feelingSchema,
  note: orEmpty(paragraphsSchema({ min: 1, max: MAX_NOTE_LENGTH })),
  photoIds: z
    .array(idSchema)
    .max(
      MAX_ENTRY_PHOTOS,
      t("photo:refusal.tooManyInEntry", { max: MAX_ENTRY_PHOTOS }),
    )
    .overwrite((ids) => [...new Set(ids)])
    .default([]),
});
export type EntryFields = z.infer<typeof entryFieldsSchema>;

/** The app makes the id, so that saving twice makes one entry. */
export const newEntrySchema = entryFieldsSchema.extend({
  id: idSchema.optional(),
});
export type NewEntry = z.infer<typeof newEntrySchema>;

/** Times are Prague times with their offset. It is a draft while `userEdited` is false. */
export type DiaryEntry = EntryFields & {
  id: string;
  source: (typeof ENTRY_SOURCES)[number];
  attendanceId: string | null;
  userEdited: boolean;
  updatedAt: string;
};

/** `<time>_<id>` of the last entry of the page before. */
const cursorSchema = z
  .string()
  .transform((cursor) => cursor.split("_"))
  .pipe(z.tuple([z.iso.datetime().regex(/^(19|20)/), idSchema]))
  .transform(([at, id]) => ({ at: new Date(at), id }));

export const entryQuerySchema = openDateRangeSchema.safeExtend({
  type: orEmpty(z.enum(ENTRY_TYPES)),
  cursor: orEmpty(cursorSchema),
});
export type EntryQuery = z.infer<typeof entryQuerySchema>;

/** Newest first. */
export type EntryPage = { entries: DiaryEntry[]; nextCursor: string | null };

export type DiaryStatus = {
  access: "open" | "readOnly" | "locked";
  safetyNoteRead: boolean;
  /** Changes whenever an entry is added, changed or deleted. */
  revision: string;
};

export type RecheckResult = { added: number; removed: number };
