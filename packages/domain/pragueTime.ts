import {
  type CalendarDate,
  type DateRange,
  datePart,
  shiftDate,
} from "./calendarDate";

const MINUTE_MS = 60_000;
const DAY_MIN = 24 * 60;

// One shared formatter: dayjs's `.tz()` builds a new one on every call, a hundred times slower.
const offsetFormat = new Intl.DateTimeFormat("en", {
  timeZone: "Europe/Prague",
  timeZoneName: "longOffset",
  second: "numeric",
});

/** `+01:00` in winter and `+02:00` in summer. */
function offsetAt(instant: Date): string {
  return offsetFormat.format(instant).slice(-6);
}

export function addMinutes(instant: Date, minutes: number): Date {
  return new Date(instant.getTime() + minutes * MINUTE_MS);
}

/** The form in which the API sends every time: `2027-01-09T08:00:00+01:00`. */
export function toPragueTime(instant: Date): string {
  const offset = offsetAt(instant);
  const wallClock = addMinutes(instant, Number(offset.slice(0, 3)) * 60);
  return wallClock.toISOString().slice(0, 19) + offset;
}

export function toPragueDate(instant: Date): CalendarDate {
  return datePart(toPragueTime(instant));
}

/**
 * The instant at which Prague's clocks show this date and time.
 * A repeated time takes its first occurrence, and a skipped one moves forward.
 */
export function pragueInstant(date: CalendarDate, time: string): Date {
  const earlierOffset = offsetAt(addMinutes(new Date(date), -DAY_MIN));
  const beforeChange = new Date(`${date}T${time}${earlierOffset}`);
  const laterOffset = offsetAt(beforeChange);
  if (laterOffset === earlierOffset) return beforeChange;

  const afterChange = new Date(`${date}T${time}${laterOffset}`);
  const wasSkipped = offsetAt(afterChange) !== laterOffset;
  return wasSkipped ? beforeChange : afterChange;
}

/** The instants that a range of dates covers: `start` is inside it and `end` is not. */
export function pragueSpan({ from, to }: DateRange): {
  start: Date;
  end: Date;
} {
  return {
    start: pragueInstant(from, "00:00"),
    end: pragueInstant(shiftDate(to, 1, "day"), "00:00"),
  };
}
