import { datePart, timePart } from "@lednacek/domain/calendarDate";
import { t } from "@lednacek/i18n";
import { formatNumber } from "@lednacek/i18n/formatNumber";
import type { z } from "zod";

import { dateSchema, timeSchema } from "./dateFields";
import { type EntryFields, entryFieldsSchema, MAX_DURATION_SEC } from "./diary";
import { orEmpty, wholeNumberSchema } from "./fields";

function toDurationSec(
  minutes: number | null,
  seconds: number | null,
): number | null {
  if (minutes === null && seconds === null) return null;
  return (minutes ?? 0) * 60 + (seconds ?? 0);
}

/** An entry as the editor asks for it: the date apart from the time, and minutes from seconds. */
export const entryFormSchema = entryFieldsSchema
  .omit({ at: true, durationSec: true })
  .extend({
    date: dateSchema,
    time: timeSchema,
    minutes: orEmpty(wholeNumberSchema({ min: 0, max: MAX_DURATION_SEC / 60 })),
    seconds: entryFieldsSchema.shape.durationSec,
  })
  .transform(({ date, time, minutes, seconds, ...fields }) => ({
    ...fields,
    at: `${date}T${time}`,
    durationSec: toDurationSec(minutes, seconds),
  }))
  .refine(({ durationSec }) => (durationSec ?? 0) <= MAX_DURATION_SEC, {
    path: ["minutes"],
    error: t("diary:editor.durationTooLong"),
  });
export type EntryFormValues = z.input<typeof entryFormSchema>;

function degreesAsTyped(degrees: number | null): string {
  return degrees === null ? "" : formatNumber(degrees, 1);
}

export function toFormValues(entry: EntryFields): EntryFormValues {
  const { durationSec } = entry;
  return {
    type: entry.type,
    date: datePart(entry.at),
    time: timePart(entry.at),
    placeName: entry.placeName ?? "",
    waterC: degreesAsTyped(entry.waterC),
    airC: degreesAsTyped(entry.airC),
    airFromForecast: entry.airFromForecast,
    minutes: durationSec === null ? "" : String(Math.floor(durationSec / 60)),
    seconds: durationSec === null ? "" : String(durationSec % 60),
    distanceM: String(entry.distanceM ?? ""),
    feelBefore: entry.feelBefore,
    feelAfter: entry.feelAfter,
    note: entry.note ?? "",
    photoIds: entry.photoIds,
  };
}
