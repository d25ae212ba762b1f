import type { AttendanceSource } from "./vocabulary";

/** What one session means for one member. A session not yet held, or not theirs, is "uncounted". */
export const MARKS = [
  "uncounted",
  "checkIn",
  "administrator",
  "missed",
  "cancelled",
] as const;
export type Mark = (typeof MARKS)[number];

export type Score = { attended: number; held: number };

/** A stretch of being an active member. */
export type MembershipPeriod = { joinedAt: Date; leftAt: Date | null };

type ScoredSession = {
  startsAt: Date;
  closesAt: Date;
  cancelReason: string | null;
};

/**
 * From a member's first joining to their last leaving within one season, so a break wipes out no
 * absence. Undefined if they were no member then. `periods` are in order of time.
 */
export function periodInSeason(
  periods: MembershipPeriod[],
  season: { start: Date; end: Date },
): MembershipPeriod | undefined {
  const inSeason = periods.filter(
    ({ joinedAt, leftAt }) =>
      joinedAt < season.end && (leftAt === null || leftAt > season.start),
  );
  const first = inSeason.at(0);
  const last = inSeason.at(-1);
  return first && last && { joinedAt: first.joinedAt, leftAt: last.leftAt };
}

function startsWithin(
  { startsAt }: ScoredSession,
  { joinedAt, leftAt }: MembershipPeriod,
): boolean {
  const start = startsAt.getTime();
  return joinedAt.getTime() <= start && (!leftAt || start < leftAt.getTime());
}

/** A session is held once its window has closed. */
export function isHeld(session: ScoredSession, now: Date): boolean {
  return (
    session.cancelReason === null && session.closesAt.getTime() < now.getTime()
  );
}

export function markOf(
  session: ScoredSession,
  attendance: AttendanceSource | null,
  period: MembershipPeriod | undefined,
  now: Date,
): Mark {
  const wasMember = period !== undefined && startsWithin(session, period);
  if (!wasMember && !attendance) return "uncounted";
  if (session.cancelReason !== null) return "cancelled";
  if (attendance) return attendance;
  return isHeld(session, now) ? "missed" : "uncounted";
}

export function isAttended(mark: Mark): boolean {
  return mark === "checkIn" || mark === "administrator";
}

export function isCounted(mark: Mark): boolean {
  return isAttended(mark) || mark === "missed";
}

export function scoreOf(marks: Mark[]): Score {
  return {
    attended: marks.filter(isAttended).length,
    held: marks.filter(isCounted).length,
  };
}

/** Null while nothing has been held. */
export function percentOf({ attended, held }: Score): number | null {
  return held === 0 ? null : (100 * attended) / held;
}

type Standing = Score & { joinedAt: Date };

/** The ranking's order: the exact fraction, then more sessions attended, then the earlier joining. */
export function byConsistency(first: Standing, second: Standing): number {
  return (
    Number(first.held === 0) - Number(second.held === 0) ||
    second.attended * first.held - first.attended * second.held ||
    second.attended - first.attended ||
    first.joinedAt.getTime() - second.joinedAt.getTime()
  );
}
