import type { CalendarDate } from "./calendarDate";

const WEEK_MS = 7 * 24 * 60 * 60 * 1000;
const A_MONDAY = Date.parse("1970-01-05");
const RECENT_WEEKS = 16;

export type WeekStreak = {
  /** How many weeks in a row have an entry, up to today. */
  weeks: number;
  /** Whether each of the last weeks has an entry. This week comes last. */
  recentWeeks: boolean[];
};

/** Neighbouring weeks differ by one, also across a new year. */
function weekNumber(date: CalendarDate): number {
  return Math.floor((Date.parse(date) - A_MONDAY) / WEEK_MS);
}

function streakEndingIn(lastWeek: number, weeks: Set<number>): number {
  let length = 0;
  while (weeks.has(lastWeek - length)) length += 1;
  return length;
}

export function longestStreak(dates: CalendarDate[]): number {
  const weeks = new Set(dates.map(weekNumber));
  const lastWeeks = [...weeks].filter((week) => !weeks.has(week + 1));
  return Math.max(0, ...lastWeeks.map((week) => streakEndingIn(week, weeks)));
}

/** A week that is not over yet breaks no streak. */
export function currentStreak(
  dates: CalendarDate[],
  today: CalendarDate,
): WeekStreak {
  const weeks = new Set(dates.map(weekNumber));
  const thisWeek = weekNumber(today);
  const lastWeek = weeks.has(thisWeek) ? thisWeek : thisWeek - 1;
  const firstRecentWeek = thisWeek - RECENT_WEEKS + 1;
  return {
    weeks: streakEndingIn(lastWeek, weeks),
    recentWeeks: Array.from({ length: RECENT_WEEKS }, (_, index) =>
      weeks.has(firstRecentWeek + index),
    ),
  };
}
