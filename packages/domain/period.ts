import {
  type CalendarDate,
  type DateRange,
  daysBetween,
  monthOf,
  shiftDate,
  weekOf,
} from "./calendarDate";

export type PeriodUnit = "day" | "week" | "month" | "year";
export type PeriodKind = "week" | "month" | "year" | "winter" | "custom";

export function periodOf(unit: PeriodUnit, date: CalendarDate): DateRange {
  if (unit === "day") return { from: date, to: date };
  if (unit === "week") return weekOf(date);
  if (unit === "month") return monthOf(date);
  const year = date.slice(0, 4);
  return { from: `${year}-01-01`, to: `${year}-12-31` };
}

/** 1 October to 30 April. In summer it is the winter just past. */
export function winterOf(date: CalendarDate): DateRange {
  const year = Number(date.slice(0, 4));
  const firstYear = date >= `${year}-10-01` ? year : year - 1;
  return { from: `${firstYear}-10-01`, to: `${firstYear + 1}-04-30` };
}

export function kindOfPeriod({ from, to }: DateRange): PeriodKind {
  const equals = (other: DateRange) => other.from === from && other.to === to;
  if (equals(winterOf(from))) return "winter";
  const units = ["week", "month", "year"] as const;
  return units.find((unit) => equals(periodOf(unit, from))) ?? "custom";
}

/** The next or the previous period of the same kind. A custom one moves by its own length. */
export function stepPeriod(range: DateRange, step: 1 | -1): DateRange {
  const kind = kindOfPeriod(range);
  if (kind === "winter") return winterOf(shiftDate(range.from, step, "year"));
  if (kind !== "custom")
    return periodOf(kind, shiftDate(range.from, step, kind));
  const days = step * lengthInDays(range);
  return {
    from: shiftDate(range.from, days, "day"),
    to: shiftDate(range.to, days, "day"),
  };
}

/** What one point of a chart stands for, chosen so that the points fit a phone's width. */
export function chartUnitOf(range: DateRange): PeriodUnit {
  const days = lengthInDays(range);
  if (days <= 6 * 7) return "day";
  if (days <= 35 * 7) return "week";
  if (days <= 3 * 366) return "month";
  return "year";
}

/** The day, week, month or year around a date, without what lies outside the range. */
export function slotOf(
  range: DateRange,
  unit: PeriodUnit,
  date: CalendarDate,
): DateRange {
  const { from, to } = periodOf(unit, date);
  return {
    from: isWithin(range, from) ? from : range.from,
    to: isWithin(range, to) ? to : range.to,
  };
}

export function slotsOf(range: DateRange, unit: PeriodUnit): DateRange[] {
  const slots: DateRange[] = [];
  let date = range.from;
  while (date <= range.to) {
    const slot = slotOf(range, unit, date);
    slots.push(slot);
    date = shiftDate(slot.to, 1, "day");
  }
  return slots;
}

export function isWithin({ from, to }: DateRange, date: CalendarDate): boolean {
  return from <= date && date <= to;
}

function lengthInDays({ from, to }: DateRange): number {
  return daysBetween(from, to) + 1;
}
