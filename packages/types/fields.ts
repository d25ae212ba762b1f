import { t } from "@lednacek/i18n";
import { formatNumber } from "@lednacek/i18n/formatNumber";
import { z } from "zod";

// Whatever a schema does not word itself is still refused in Czech.
z.config({
  customError: (issue) =>
    issue.input === undefined || issue.input === null || issue.input === ""
      ? t("validation:required")
      : t("validation:invalid"),
});

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[^\P{Cc}\t\n]|\p{Cs}/u;

export const idSchema = z.uuid().toLowerCase();

type Bounds = { min: number; max: number };

function withLength(text: z.ZodString, { min, max }: Bounds): z.ZodString {
  return text
    .min(
      min,
      min === 1
        ? t("validation:required")
        : t("validation:tooShort", { count: min }),
    )
    .max(max, t("validation:tooLong", { max: formatNumber(max) }))
    .refine(
      (value) => !UNSTORABLE.test(value),
      t("validation:hiddenCharacters"),
    );
}

/** One line of text, trimmed, with single spaces. */
export function lineSchema(bounds: Bounds): z.ZodString {
  const line = z.string().overwrite((value) => value.replace(/\s+/g, " "));
  return withLength(line.trim().normalize(), bounds);
}

/** Text that keeps its line breaks. */
export function paragraphsSchema(bounds: Bounds): z.ZodString {
  const paragraphs = z
    .string()
    .overwrite((value) => value.replace(/\r\n?/g, "\n"));
  return withLength(paragraphs.trim().normalize(), bounds);
}

/** Missing, null and blank all give null, so an empty number field is never 0. */
export function orEmpty<Output, Input>(schema: z.ZodType<Output, Input>) {
  const blankToNull = (value: Input | null): Input | null =>
    typeof value === "string" && value.trim() === "" ? null : value;
  return z.preprocess(blankToNull, schema.nullable()).default(null);
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, t("validation:email"))
  .pipe(z.email(t("validation:email")));

function readNumber(typed: string | number): string | number {
  if (typeof typed !== "string") return typed;
  const plain = typed
    .trim()
    .replace(/^[-−–]\s*/, "-")
    .replace(/\s(?=\d{3}(\D|$))/g, "")
    .replace(",", ".");
  return /^[-+]?(\d+(\.\d*)?|\.\d+)$/.test(plain) ? Number(plain) : plain;
}

function numberWithin({ min, max }: Bounds): z.ZodNumber {
  const range = t("validation:range", {
    min: formatNumber(min),
    max: formatNumber(max),
  });
  return z.number(t("validation:number")).min(min, range).max(max, range);
}

/** A number, or one as people type it: `4,5`, `−0.5`, `1 050`. */
function numberSchema(bounds: Bounds) {
  return z.preprocess(readNumber, numberWithin(bounds));
}

export function wholeNumberSchema(bounds: Bounds) {
  return z.preprocess(
    readNumber,
    numberWithin(bounds).int(t("validation:wholeNumber")),
  );
}

/** Degrees Celsius, rounded to the tenths that are stored. */
export function temperatureSchema(bounds: Bounds) {
  return numberSchema(bounds).transform(
    (degrees) => Math.round(degrees * 10) / 10,
  );
}

export const waterTemperatureSchema = temperatureSchema({ min: -2, max: 40 });
export const latitudeSchema = numberSchema({ min: -90, max: 90 });
export const longitudeSchema = numberSchema({ min: -180, max: 180 });
