import { type DateRange, weekdayOf } from "@lednacek/domain/calendarDate";
import {
  kindOfPeriod,
  type PeriodUnit,
  slotsOf,
} from "@lednacek/domain/period";
import type { Statistics } from "@lednacek/domain/statistics";
import { t } from "@lednacek/i18n";
import {
  formatMonth,
  formatShortDate,
  formatShortMonth,
  formatShortWeekday,
} from "@lednacek/i18n/formatDate";
import { formatNumber } from "@lednacek/i18n/formatNumber";

import { type BasicFigure, figureFormats } from "../figureText";
import { valueTicks } from "./valueTicks";

/** `x` is the number of the point's slot, and `reading` what a tap on it tells. */
export type ChartPoint = { x: number; y: number; reading: string };

export type Series = {
  shape: "line" | "bars";
  /** One for each day, week, month or year, whether or not it has a point. */
  slotLabels: string[];
  points: ChartPoint[];
  /** The points again, with a null wherever the line breaks. */
  line: { x: number; y: number | null }[];
  ticks: number[];
  tickLabels: string[];
};

/** Time is charted in minutes. */
const DIVISORS = { count: 1, totalDurationSec: 60, averageWaterC: 1 };
/** A lone entry should not fill the whole height. */
const LOWEST_TOP = 2;
const LONGEST_JOINED_GAPS = { day: 31, week: 4, month: 1, year: 1 };

const yearOf = (date: string) => date.slice(0, 4);

function slotName({ from, to }: DateRange, unit: PeriodUnit): string {
  if (unit === "year") return yearOf(from);
  if (unit === "month") return formatMonth(from);
  if (from === to) return formatShortDate(from);
  return `${formatShortDate(from)} – ${formatShortDate(to)}`;
}

function axisLabels(slots: DateRange[], statistics: Statistics): string[] {
  const dates = slots.map((slot) => slot.from);
  if (kindOfPeriod(statistics) === "week")
    return dates.map(weekdayOf).map(formatShortWeekday);
  if (statistics.pointUnit === "year") return dates.map(yearOf);
  if (statistics.pointUnit !== "month") return dates.map(formatShortDate);
  if (slots.length <= 12) return dates.map(formatShortMonth);
  return dates.map((date) => `${formatShortMonth(date)} ${yearOf(date)}`);
}

/** A line across a summer without entries would make up its temperatures. */
function lineThrough(points: ChartPoint[], unit: PeriodUnit): Series["line"] {
  return points.flatMap(({ x, y }, index) => {
    const gap = (points[index + 1]?.x ?? x) - x;
    return gap > LONGEST_JOINED_GAPS[unit]
      ? [
          { x, y },
          { x: x + 1, y: null },
        ]
      : [{ x, y }];
  });
}

export function seriesOf(statistics: Statistics, figure: BasicFigure): Series {
  const slots = slotsOf(statistics, statistics.pointUnit);
  const points = slots.flatMap((slot, x) => {
    const value =
      statistics.points.find((point) => point.from === slot.from)?.[figure] ??
      null;
    if (value === null) return [];
    const reading = `${slotName(slot, statistics.pointUnit)} · ${figureFormats[figure](value)}`;
    return { x, y: value / DIVISORS[figure], reading };
  });
  const shape = figure === "averageWaterC" ? "line" : "bars";
  const heights = points.map((point) => point.y);
  const startsAtZero = shape === "bars" || points.length === 0;
  const ticks = valueTicks(
    startsAtZero ? [0, LOWEST_TOP, ...heights] : heights,
  );

  return {
    shape,
    slotLabels: axisLabels(slots, statistics),
    points,
    line: lineThrough(points, statistics.pointUnit),
    ticks,
    tickLabels: ticks.map((tick) =>
      t(`statistics:chart.tick.${figure}`, { value: formatNumber(tick) }),
    ),
  };
}
