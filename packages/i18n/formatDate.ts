import {
  type CalendarDate,
  type DateRange,
  datePart,
  daysBetween,
  timePart,
  weekdayOf,
} from "@lednacek/domain/calendarDate";

import { t } from "./index";

// A `date` here is `2027-01-10`, or a Prague time that begins so. No time zone is applied.

const SPACE = "\u00a0";
// Czech says "ve dvě" and "ve dvanáct", but "v pět".
const VOCALISED_HOURS = [2, 3, 4, 12, 13, 14, 20, 21, 22, 23];

const weekdays = t("format:weekdays", { returnObjects: true });
const shortWeekdays = t("format:shortWeekdays", { returnObjects: true });
const months = t("format:months", { returnObjects: true });
const shortMonths = t("format:shortMonths", { returnObjects: true });
const nearDays = new Map([
  [-1, t("format:yesterday")],
  [0, t("format:today")],
  [1, t("format:tomorrow")],
]);

const yearIn = (date: string) => date.slice(0, 4);
const monthIn = (date: string) => Number(date.slice(5, 7));
const dayIn = (date: string) => Number(date.slice(8, 10));

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** `neděle` for 7. */
export function formatWeekday(weekday: number): string {
  return weekdays[weekday - 1] ?? "";
}

/** `Ne` for 7. */
export function formatShortWeekday(weekday: number): string {
  return shortWeekdays[weekday - 1] ?? "";
}

/** `9:00`, from `09:00` or a Prague time. */
export function formatTime(time: string): string {
  return (time.includes("T") ? timePart(time) : time).replace(/^0/, "");
}

/** `9:00–10:00` */
export function formatTimeRange(start: string, end: string): string {
  return `${formatTime(start)}–${formatTime(end)}`;
}

/** `v 18:00` or `ve 12:00`. */
export function formatAtTime(time: string): string {
  const text = formatTime(time);
  const isVocalised = VOCALISED_HOURS.includes(Number.parseInt(text, 10));
  return t(isVocalised ? "format:atVocalised" : "format:at", { time: text });
}

/** `10. 1.` */
export function formatShortDate(date: string): string {
  return `${dayIn(date)}.${SPACE}${monthIn(date)}.`;
}

/** `10. 1. 2027` */
export function formatDate(date: string): string {
  return `${formatShortDate(date)}${SPACE}${yearIn(date)}`;
}

/** `neděle 10. 1.` */
export function formatDay(date: string): string {
  return `${formatWeekday(weekdayOf(datePart(date)))} ${formatShortDate(date)}`;
}

/** `Neděle 10. 1. 2027` */
export function formatFullDate(date: string): string {
  return `${capitalize(formatDay(date))}${SPACE}${yearIn(date)}`;
}

type DayOptions = { hidesYear?: boolean };

/** `Dnes`, `Zítra`, `Včera` or `Pátek 8. 1.`, with the year when it is another. */
export function formatRelativeDay(
  date: string,
  today: CalendarDate,
  { hidesYear }: DayOptions = {},
): string {
  const nearDay = nearDayName(date, today);
  if (nearDay) return capitalize(nearDay);
  if (!hidesYear && yearIn(date) !== yearIn(today)) return formatFullDate(date);
  return capitalize(formatDay(date));
}

/** `Dnes 9:00` or `Úterý 12. 1. v 18:00`. Lower-case it inside a sentence. */
export function formatDayAndTime(
  time: string,
  today: CalendarDate,
  options?: DayOptions,
): string {
  const hour = nearDayName(time, today) ? formatTime(time) : formatAtTime(time);
  return `${formatRelativeDay(time, today, options)} ${hour}`;
}

/** `1. 10. 2026 – 30. 4. 2027`, or `4. 1. – 10. 1. 2027` within a year. */
export function formatDateRange({ from, to }: DateRange): string {
  if (from === to) return formatDate(to);
  const start =
    yearIn(from) === yearIn(to) ? formatShortDate(from) : formatDate(from);
  return `${start} – ${formatDate(to)}`;
}

/** `Leden 2027` */
export function formatMonth(date: string): string {
  return `${months[monthIn(date) - 1]} ${yearIn(date)}`;
}

/** `led` */
export function formatShortMonth(date: string): string {
  return shortMonths[monthIn(date) - 1] ?? "";
}

/** `2026/27`, or `2027` within a year. */
export function formatSeason({ from, to }: DateRange): string {
  if (yearIn(from) === yearIn(to)) return yearIn(from);
  return `${yearIn(from)}/${yearIn(to).slice(2)}`;
}

function nearDayName(date: string, today: CalendarDate): string | undefined {
  return nearDays.get(daysBetween(today, datePart(date)));
}
