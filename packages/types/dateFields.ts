import { t } from "@lednacek/i18n";
import { z } from "zod";

import { orEmpty } from "./fields";

function withLeadingZeros(text: string): string {
  return text.replace(/\b(\d)\b/g, "0$1");
}

function readDate(typed: string): string {
  return withLeadingZeros(
    typed.replace(/^(\d\d?)\s?\.\s*(\d\d?)\s?\.\s*(\d{4})$/, "$3-$2-$1"),
  );
}

/** `2027-01-09` or `9. 1. 2027`, giving the former. */
export const dateSchema = z
  .string(t("validation:date"))
  .trim()
  .min(1, t("validation:required"))
  .overwrite(readDate)
  .pipe(
    z.iso.date(t("validation:date")).regex(/^(19|20)/, t("validation:date")),
  );

/** `08:00`, `8:00` or `8.00`, giving the first. */
export const timeSchema = z
  .string(t("validation:time"))
  .trim()
  .regex(/^([01]?\d|2[0-3])[:.][0-5]\d$/, t("validation:time"))
  .overwrite((typed) => withLeadingZeros(typed.replace(".", ":")));

/** Add fields to it with `safeExtend`, which keeps the check of the order. */
export const dateRangeSchema = z
  .object({ from: dateSchema, to: dateSchema })
  .refine(({ from, to }) => from <= to, {
    path: ["to"],
    error: t("validation:dateOrder"),
  });

/** An end that is left out is open. */
export const openDateRangeSchema = z
  .object({ from: orEmpty(dateSchema), to: orEmpty(dateSchema) })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ["to"],
    error: t("validation:dateOrder"),
  });

export type OpenDateRange = z.infer<typeof openDateRangeSchema>;
