import type { DateRange } from "@lednacek/domain/calendarDate";
import { kindOfPeriod } from "@lednacek/domain/period";
import type { BasicFigures } from "@lednacek/domain/statistics";
import { t } from "@lednacek/i18n";
import {
  formatDateRange,
  formatMonth,
  formatSeason,
} from "@lednacek/i18n/formatDate";
import { formatDuration, formatTemperature } from "@lednacek/i18n/formatNumber";

export type BasicFigure = keyof BasicFigures;

export const NO_VALUE = "–";

export const figureFormats: Record<BasicFigure, (value: number) => string> = {
  count: (count) => t("statistics:entries", { count }),
  totalDurationSec: formatDuration,
  averageWaterC: formatTemperature,
};

export function orDash(
  value: number | null,
  format: (value: number) => string,
): string {
  return value === null ? NO_VALUE : format(value);
}

export function periodTitle(range: DateRange): string {
  const kind = kindOfPeriod(range);
  if (kind === "month") return formatMonth(range.from);
  if (kind === "year")
    return t("statistics:period.yearTitle", { year: formatSeason(range) });
  if (kind === "winter")
    return t("statistics:period.winterTitle", { season: formatSeason(range) });
  return formatDateRange(range);
}
