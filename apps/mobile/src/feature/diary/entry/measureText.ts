import { type Measure, measuresOf } from "@lednacek/domain/entryMeasures";
import { t } from "@lednacek/i18n";
import { formatDate } from "@lednacek/i18n/formatDate";
import {
  formatChange,
  formatDuration,
  formatMetres,
  formatNumber,
  formatTemperature,
} from "@lednacek/i18n/formatNumber";
import type { Comparison } from "@lednacek/types/entryComparison";

// Only "more" and "less": nothing here may praise a longer or colder swim.

const amounts: Record<Measure, (amount: number) => string> = {
  waterC: formatTemperature,
  airC: formatTemperature,
  durationSec: formatDuration,
  distanceM: formatMetres,
  feelingChange: formatNumber,
};

export function formatMeasure(measure: Measure, value: number): string {
  if (measure !== "feelingChange") return amounts[measure](value);
  return formatChange(value, Number.isInteger(value) ? 0 : 1);
}

function describeDifference(measure: Measure, difference: number): string {
  if (difference === 0) return t("diary:comparison.same");
  return t(difference > 0 ? "diary:comparison.more" : "diary:comparison.less", {
    difference: amounts[measure](Math.abs(difference)),
  });
}

/** A line for the previous entry and one for the average, where they have a value. */
export function compareMeasure(
  measure: Measure,
  value: number,
  { previous, average }: Comparison,
): string[] {
  const earlier = previous && measuresOf(previous)[measure];
  const usual = average[measure];
  const lines = [];
  if (earlier !== null)
    lines.push(describeDifference(measure, value - earlier));
  if (usual !== null)
    lines.push(
      t("diary:comparison.average", { value: formatMeasure(measure, usual) }),
    );
  return lines;
}

export function describeBasis({ previous, average }: Comparison): string {
  if (average.count === 0) return t("diary:comparison.first");
  const basis = t("diary:comparison.basis", { count: average.count });
  if (!previous) return basis;
  return `${basis} ${t("diary:comparison.previous", { date: formatDate(previous.at) })}`;
}
