import type { WeeklyRule } from "@lednacek/domain/season";
import type { ActivityKind } from "@lednacek/domain/vocabulary";

import {
  capitalize,
  formatShortWeekday,
  formatTime,
  formatTimeRange,
  formatWeekday,
} from "./formatDate";
import { t } from "./index";

type Kinded = { kind: ActivityKind; kindLabel: string | null };

/** `Otužování`, or the organizer's own word for another type. */
export function formatKind({ kind, kindLabel }: Kinded): string {
  return kindLabel ?? t(`activity:kind.${kind}`);
}

/** `Sobota 8:00` */
export function formatRuleStart({ weekday, startTime }: WeeklyRule): string {
  return `${capitalize(formatWeekday(weekday))} ${formatTime(startTime)}`;
}

/** `Sobota 8:00–9:00` and `Po, St 17:30–18:15`: one line for the days that share their hours. */
export function formatSchedule(rules: WeeklyRule[]): string[] {
  return [...new Set(rules.map(hoursOf))].map((hours) => {
    const weekdays = rules
      .filter((rule) => hoursOf(rule) === hours)
      .map((rule) => rule.weekday);
    return `${capitalize(formatWeekdays(weekdays))} ${hours}`;
  });
}

/** `sobota`, `Po, St` or `Po–Pá` */
function formatWeekdays(weekdays: number[]): string {
  const formatName = weekdays.length > 1 ? formatShortWeekday : formatWeekday;
  const names = weekdays.map(formatName);
  const span = Math.max(...weekdays) - Math.min(...weekdays) + 1;
  const isRun = names.length > 2 && names.length === span;
  return isRun ? `${names[0]}–${names.at(-1)}` : names.join(", ");
}

function hoursOf({ startTime, durationMin }: WeeklyRule): string {
  const end = Date.parse(`1970-01-01T${startTime}:00Z`) + durationMin * 60_000;
  return formatTimeRange(startTime, new Date(end).toISOString());
}
