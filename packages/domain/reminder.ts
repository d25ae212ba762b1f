import { datePart, shiftDate, timePart } from "./calendarDate";
import { addMinutes, pragueInstant, toPragueTime } from "./pragueTime";

const USUAL_LEAD_MIN = 2 * 60;
const WAKING_HOURS = { from: "07:00", to: "21:00" };
const EVENING = "19:00";

/** No reminder comes earlier than this before its session. */
export const LONGEST_REMINDER_LEAD_MIN = 16 * 60;

function isWakingHour(instant: Date): boolean {
  const time = timePart(toPragueTime(instant));
  return time >= WAKING_HOURS.from && time < WAKING_HOURS.to;
}

/** Two hours before the start or, where that falls in the night, the evening before that night. */
function reminderTime(startsAt: Date): Date {
  const usual = addMinutes(startsAt, -USUAL_LEAD_MIN);
  if (isWakingHour(usual)) return usual;

  const night = toPragueTime(usual);
  const isAfterMidnight = timePart(night) < WAKING_HOURS.from;
  const evening = shiftDate(datePart(night), isAfterMidnight ? -1 : 0, "day");
  return pragueInstant(evening, EVENING);
}

/** A late reminder, as for a session added at short notice, also waits out the night. */
export function isReminderDue(startsAt: Date, now: Date): boolean {
  return now < startsAt && isWakingHour(now) && reminderTime(startsAt) <= now;
}
