import {
  type CalendarDate,
  type DateRange,
  datePart,
  shiftDate,
  timePart,
  weekdayOf,
} from "./calendarDate";
import { addMinutes, pragueInstant, toPragueTime } from "./pragueTime";
import type { WeeklyRule } from "./season";

export type CheckInWindow = {
  checkInBeforeMin: number;
  checkInAfterMin: number;
};

type Slot = { date: CalendarDate; startTime: string; durationMin: number };

export type SessionTimes = {
  date: CalendarDate;
  startsAt: Date;
  endsAt: Date;
  opensAt: Date;
  closesAt: Date;
};

/** `<activity id>_2027-01-09_0800`: a session keeps its id while its date and time stay. */
export function sessionIdOf(activityId: string, startsAt: Date): string {
  const start = toPragueTime(startsAt);
  return `${activityId}_${datePart(start)}_${timePart(start).replace(":", "")}`;
}

export function sessionTimesOf(
  { date, startTime, durationMin }: Slot,
  { checkInBeforeMin, checkInAfterMin }: CheckInWindow,
): SessionTimes {
  const startsAt = pragueInstant(date, startTime);
  const endsAt = addMinutes(startsAt, durationMin);
  return {
    date,
    startsAt,
    endsAt,
    opensAt: addMinutes(startsAt, -checkInBeforeMin),
    closesAt: addMinutes(endsAt, checkInAfterMin),
  };
}

function datesOn(weekday: number, { from, to }: DateRange): CalendarDate[] {
  const first = shiftDate(from, (weekday - weekdayOf(from) + 7) % 7, "day");
  const dates: CalendarDate[] = [];
  for (let date = first; date <= to; date = shiftDate(date, 1, "week"))
    dates.push(date);
  return dates;
}

/** Every session that the rules give within the dates, earliest first. */
export function weeklySessions(
  rules: WeeklyRule[],
  dates: DateRange,
  window: CheckInWindow,
): SessionTimes[] {
  const sessions = rules.flatMap((rule) =>
    datesOn(rule.weekday, dates).map((date) =>
      sessionTimesOf({ ...rule, date }, window),
    ),
  );
  // When the clocks skip 2:30, it meets a rule for 3:30. That is one session.
  const byStart = new Map(
    sessions.map((session) => [session.startsAt.getTime(), session]),
  );
  return [...byStart.values()].sort(
    (first, second) => first.startsAt.getTime() - second.startsAt.getTime(),
  );
}
