import { type CalendarDate, daysBetween, shiftDate } from "./calendarDate";
import type { ActivityKind } from "./vocabulary";

/** Monday is 1. `startTime` is `HH:mm` in Prague. */
export type WeeklyRule = {
  weekday: number;
  startTime: string;
  durationMin: number;
};

/** Both dates are inclusive. */
export type SeasonDates = { startDate: CalendarDate; endDate: CalendarDate };

export const MAX_SEASON_YEARS = 2;
export const MAX_WEEKLY_RULES = 21;

const PROMPT_DAYS = 21;

/** Of seasons in order: the running one, else the coming one, else the last. */
export function seasonInPlay<Season extends SeasonDates>(
  seasons: Season[],
  today: CalendarDate,
): Season | undefined {
  return seasons.find((season) => season.endDate >= today) ?? seasons.at(-1);
}

/**
 * The season whose scores show unless another is asked for: the last that has begun, so that
 * between seasons the last ranking stays up. `seasons` may come in any order.
 */
export function seasonToShow<Season extends { startDate: CalendarDate }>(
  seasons: Season[],
  today: CalendarDate,
): Season | undefined {
  const newestFirst = [...seasons].sort((first, second) =>
    second.startDate.localeCompare(first.startDate),
  );
  return (
    newestFirst.find(({ startDate }) => startDate <= today) ??
    newestFirst.at(-1)
  );
}

/** Organizers are asked for a new season from three weeks before their latest one ends. */
export function needsNewSeason(
  latestSeasonEnd: CalendarDate,
  today: CalendarDate,
): boolean {
  return daysBetween(today, latestSeasonEnd) <= PROMPT_DAYS;
}

function yearFrom(startDate: CalendarDate): SeasonDates {
  const endDate = shiftDate(shiftDate(startDate, 1, "year"), -1, "day");
  return { startDate, endDate };
}

/** From today: cold water until the next end of April that is not close, anything else for a year. */
export function suggestFirstSeason(
  kind: ActivityKind,
  today: CalendarDate,
): SeasonDates {
  if (kind === "other") return yearFrom(today);
  const thisSpring = `${today.slice(0, 4)}-04-30`;
  const years = needsNewSeason(thisSpring, today) ? 1 : 0;
  return { startDate: today, endDate: shiftDate(thisSpring, years, "year") };
}

/** The same dates in the first year in which they follow the latest season and are not over. */
export function suggestNextSeason(
  latest: SeasonDates,
  today: CalendarDate,
): SeasonDates {
  // A season of more than a year has no break to keep.
  if (latest.endDate > yearFrom(latest.startDate).endDate) {
    const dayAfter = shiftDate(latest.endDate, 1, "day");
    return yearFrom(dayAfter > today ? dayAfter : today);
  }

  let years = 1;
  while (shiftDate(latest.endDate, years, "year") < today) years += 1;
  return {
    startDate: shiftDate(latest.startDate, years, "year"),
    endDate: shiftDate(latest.endDate, years, "year"),
  };
}
