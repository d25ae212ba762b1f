import {
  type DateRange,
  datePart,
  shiftDate,
} from "@lednacek/domain/calendarDate";
import { feelingChangeOf, type Statistics } from "@lednacek/domain/statistics";
import type { EntryType } from "@lednacek/domain/vocabulary";
import { t } from "@lednacek/i18n";
import { formatFullDate } from "@lednacek/i18n/formatDate";
import {
  formatChange,
  formatDuration,
  formatMetres,
  formatNumber,
  formatTemperature,
} from "@lednacek/i18n/formatNumber";
import type { DiaryEntry } from "@lednacek/types/diary";

import {
  type ChartPoint,
  type Series,
  seriesOf,
} from "../statistics/chart/series";
import { periodTitle } from "../statistics/figureText";

const MAX_FIGURES = 3;
const DAYS_BEFORE_ENTRY = 41;

export type ShareFigure = { value: string; caption: string; credit?: string };
export type ShareChart = { title: string; series: Series; marked?: ChartPoint };

/** All that an image can tell. A note has no place in it, and a part that is null is left out. */
export type ShareContent = {
  overline: string;
  headline: string;
  figures: ShareFigure[] | null;
  chart: ShareChart | null;
  placeName: string | null;
};

function figure(
  value: number | null,
  format: (value: number) => string,
  caption: string,
  credit?: string,
): ShareFigure | null {
  return value === null ? null : { value: format(value), caption, credit };
}

function firstFilledIn(figures: (ShareFigure | null)[]): ShareFigure[] | null {
  const filledIn = figures.filter((each) => each !== null);
  return filledIn.length > 0 ? filledIn.slice(0, MAX_FIGURES) : null;
}

/** The water's temperature, or else the entries themselves. One point makes no picture. */
function chartOf(statistics: Statistics): ShareChart | null {
  const charts = (["averageWaterC", "count"] as const).map((name) => ({
    title: t(`statistics:figure.${name}`),
    series: seriesOf(statistics, name),
  }));
  return charts.find(({ series }) => series.points.length > 1) ?? null;
}

/** The six weeks that an entry's chart shows. */
export function weeksUpTo(entry: DiaryEntry): DateRange {
  const to = datePart(entry.at);
  return { from: shiftDate(to, -DAYS_BEFORE_ENTRY, "day"), to };
}

export function entryContent(
  entry: DiaryEntry,
  recent: Statistics,
): ShareContent {
  const chart = chartOf(recent);
  const marked = chart?.series.points.find(
    (point) => point.x === DAYS_BEFORE_ENTRY,
  );
  const airCredit = entry.airFromForecast
    ? t("share:forecastCredit")
    : undefined;

  return {
    overline: formatFullDate(entry.at),
    headline: t(`share:entryHeadline.${entry.type}`),
    figures: firstFilledIn([
      figure(entry.waterC, formatTemperature, t("share:caption.water")),
      figure(entry.airC, formatTemperature, t("share:caption.air"), airCredit),
      figure(entry.durationSec, formatDuration, t("share:caption.duration")),
      figure(entry.distanceM, formatMetres, t("share:caption.distance")),
      figure(
        feelingChangeOf(entry),
        (change) => formatChange(change, 0),
        t("share:caption.feeling"),
      ),
    ]),
    chart: chart && { ...chart, marked },
    placeName: entry.placeName,
  };
}

export function periodContent(
  type: EntryType,
  statistics: Statistics,
  placeName: string | null,
): ShareContent {
  const streak =
    statistics.longestStreakWeeks > 1 ? statistics.longestStreakWeeks : null;

  return {
    overline: `${periodTitle(statistics)} · ${t(`share:entryHeadline.${type}`).toLowerCase()}`,
    headline: t(`share:periodHeadline.${type}`, {
      times: formatNumber(statistics.count),
    }),
    figures: firstFilledIn([
      figure(
        statistics.averageWaterC,
        formatTemperature,
        t("share:caption.averageWater"),
      ),
      figure(
        streak,
        (count) => t("statistics:weeks", { count }),
        t("share:caption.streak"),
      ),
      figure(
        statistics.averageFeelingChange,
        formatChange,
        t("share:caption.feeling"),
      ),
      figure(
        statistics.totalDurationSec,
        formatDuration,
        t("share:caption.duration"),
      ),
      figure(
        statistics.totalDistanceM,
        formatMetres,
        t("share:caption.distance"),
      ),
    ]),
    chart: chartOf(statistics),
    placeName,
  };
}

/** The image in words, for a screen reader. */
export function describeContent({
  overline,
  headline,
  placeName,
  chart,
  figures,
}: ShareContent): string {
  const parts = [
    overline,
    headline,
    placeName,
    chart && t("share:chartOf", { title: chart.title }),
    ...(figures ?? []).map(({ value, caption }) => `${value} ${caption}`),
  ];
  return parts.filter(Boolean).join(", ");
}
