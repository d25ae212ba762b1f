import { needsGuardian } from "./age";
import type { CalendarDate } from "./calendarDate";
import type { Role } from "./vocabulary";

/** Discover shows everybody where and when a group meets, so only an owner of 16 or over decides. */
export function mayDecideListing(
  { role, birthDate }: { role: Role; birthDate: CalendarDate },
  today: CalendarDate,
): boolean {
  return role === "owner" && !needsGuardian(birthDate, today);
}
