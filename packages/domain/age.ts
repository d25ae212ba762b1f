import { type CalendarDate, shiftDate } from "./calendarDate";
import type { UserStatus } from "./vocabulary";

const MINIMUM_AGE = 9;
export const INDEPENDENT_AGE = 16;

/** Whoever was born on this date or earlier has reached the age. */
export function latestBirthDateForAge(
  age: number,
  today: CalendarDate,
): CalendarDate {
  return shiftDate(today, -age, "year");
}

export function isTooYoung(
  birthDate: CalendarDate,
  today: CalendarDate,
): boolean {
  return birthDate > latestBirthDateForAge(MINIMUM_AGE, today);
}

/** The birthday on which a guardian's say ends. */
export function independentFrom(birthDate: CalendarDate): CalendarDate {
  return shiftDate(birthDate, INDEPENDENT_AGE, "year");
}

export function needsGuardian(
  birthDate: CalendarDate,
  today: CalendarDate,
): boolean {
  return birthDate > latestBirthDateForAge(INDEPENDENT_AGE, today);
}

/** Waiting for a guardian ends by itself on the 16th birthday, whatever is stored. */
export function statusOn(
  user: { status: UserStatus; birthDate: CalendarDate },
  today: CalendarDate,
): UserStatus {
  if (user.status !== "pendingGuardian") return user.status;
  return needsGuardian(user.birthDate, today) ? "pendingGuardian" : "active";
}
