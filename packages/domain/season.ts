import { type CalendarDate, daysBetween } from "./calendarDate";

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

/** Organizers are asked for a new season from three weeks before their latest one ends. */
export function needsNewSeason(
  latestSeasonEnd: CalendarDate,
  today: CalendarDate,
): boolean {
  return daysBetween(today, latestSeasonEnd) <= PROMPT_DAYS;
}
