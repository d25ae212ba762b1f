import dayjs from "dayjs";
import utc from "dayjs/plugin/utc.js";

dayjs.extend(utc);

/** A day in Prague, as `2027-01-09`. Such strings sort and compare in order. */
export type CalendarDate = string;

/** Both ends are inclusive. */
export type DateRange = { from: CalendarDate; to: CalendarDate };

type Unit = "day" | "week" | "month" | "year";

export function shiftDate(
  date: CalendarDate,
  amount: number,
  unit: Unit,
): CalendarDate {
  return dayjs.utc(date).add(amount, unit).toISOString().slice(0, 10);
}

export function daysBetween(from: CalendarDate, to: CalendarDate): number {
  return dayjs.utc(to).diff(dayjs.utc(from), "day");
}

/** Monday is 1 and Sunday is 7. */
export function weekdayOf(date: CalendarDate): number {
  return dayjs.utc(date).day() || 7;
}

export function weekOf(date: CalendarDate): DateRange {
  const from = shiftDate(date, 1 - weekdayOf(date), "day");
  return { from, to: shiftDate(from, 6, "day") };
}

export function monthOf(date: CalendarDate): DateRange {
  const month = date.slice(0, 7);
  return {
    from: `${month}-01`,
    to: `${month}-${dayjs.utc(date).daysInMonth()}`,
  };
}

/** The date of a Prague time such as `2027-01-09T08:00:00+01:00`. */
export function datePart(pragueTime: string): CalendarDate {
  return pragueTime.slice(0, 10);
}

/** The `HH:mm` of a Prague time. */
export function timePart(pragueTime: string): string {
  return pragueTime.slice(11, 16);
}
