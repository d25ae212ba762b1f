import type { CalendarDate, DateRange } from "./calendarDate";
import { chartUnitOf, type PeriodUnit, slotOf } from "./period";
import { longestStreak } from "./weekStreak";

/** Null where nothing was filled in. Zero is a value. */
type Measured = number | null;

export type CountedEntry = {
  date: CalendarDate;
  waterC: Measured;
  durationSec: Measured;
  distanceM: Measured;
  feelBefore: Measured;
  feelAfter: Measured;
};

export type BasicFigures = {
  count: number;
  totalDurationSec: Measured;
  averageWaterC: Measured;
};

type ExtendedFigures = {
  minWaterC: Measured;
  maxWaterC: Measured;
  longestStreakWeeks: number;
  averageFeelingChange: Measured;
  totalDistanceM: Measured;
};

/** The figures of the day, week, month or year that begins on `from`. */
type StatisticsPoint = BasicFigures & { from: CalendarDate };

export type Statistics = DateRange &
  BasicFigures &
  ExtendedFigures & { pointUnit: PeriodUnit; points: StatisticsPoint[] };

/** Takes the range's entries of one type, oldest first. */
export function statisticsOf(
  entries: CountedEntry[],
  range: DateRange,
): Statistics {
  const pointUnit = chartUnitOf(range);
  return {
    from: range.from,
    to: range.to,
    ...basicFigures(entries),
    ...extendedFigures(entries),
    pointUnit,
    points: pointsOf(entries, range, pointUnit),
  };
}

function basicFigures(entries: CountedEntry[]): BasicFigures {
  return {
    count: entries.length,
    totalDurationSec: total(entries.map((entry) => entry.durationSec)),
    averageWaterC: average(entries.map((entry) => entry.waterC)),
  };
}

function extendedFigures(entries: CountedEntry[]): ExtendedFigures {
  const temperatures = filledIn(entries.map((entry) => entry.waterC)).sort(
    (first, second) => first - second,
  );
  return {
    minWaterC: temperatures.at(0) ?? null,
    maxWaterC: temperatures.at(-1) ?? null,
    longestStreakWeeks: longestStreak(entries.map((entry) => entry.date)),
    averageFeelingChange: average(entries.map(feelingChangeOf)),
    totalDistanceM: total(entries.map((entry) => entry.distanceM)),
  };
}

function pointsOf(
  entries: CountedEntry[],
  range: DateRange,
  unit: PeriodUnit,
): StatisticsPoint[] {
  const groups = new Map<CalendarDate, CountedEntry[]>();
  for (const entry of entries) {
    const { from } = slotOf(range, unit, entry.date);
    const group = groups.get(from) ?? [];
    group.push(entry);
    groups.set(from, group);
  }
  return [...groups].map(([from, group]) => ({ from, ...basicFigures(group) }));
}

export function feelingChangeOf({
  feelBefore,
  feelAfter,
}: Pick<CountedEntry, "feelBefore" | "feelAfter">): Measured {
  return feelBefore === null || feelAfter === null
    ? null
    : feelAfter - feelBefore;
}

function filledIn(values: Measured[]): number[] {
  return values.filter((value) => value !== null);
}

function total(values: Measured[]): Measured {
  const numbers = filledIn(values);
  return numbers.length === 0
    ? null
    : numbers.reduce((sum, value) => sum + value);
}

/** To one decimal, with a half rounded away from zero. Whole tenths add up exactly. */
function average(values: Measured[]): Measured {
  const tenths = filledIn(values).map((value) => Math.round(value * 10));
  const sum = total(tenths);
  if (sum === null) return null;
  return (Math.sign(sum) * Math.round(Math.abs(sum) / tenths.length)) / 10;
}
