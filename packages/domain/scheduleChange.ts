import type { CalendarDate } from "./calendarDate";

type WantedSession = { id: string; date: CalendarDate; endsAt: Date };

export type StoredSession = {
  id: string;
  date: CalendarDate;
  opensAt: Date;
  oneOff: boolean;
  isAttended: boolean;
};

type Plan<Wanted> = {
  toSave: Wanted[];
  idsToRemove: string[];
  /** A session comes or goes. */
  hasNewTimes: boolean;
};

// An attendance counts too: the instance that took it may have a clock ahead of ours.
function hasOpened(session: StoredSession, now: Date): boolean {
  return session.opensAt <= now || session.isAttended;
}

/** What takes the stored sessions to the wanted ones, leaving the past and one-offs alone. */
export function planScheduleChange<Wanted extends WantedSession>(
  stored: StoredSession[],
  wanted: Wanted[],
  now: Date,
): Plan<Wanted> {
  const storedIds = new Set(stored.map((session) => session.id));
  const wantedIds = new Set(wanted.map((session) => session.id));
  const openedDates = new Set(
    stored
      .filter((session) => hasOpened(session, now))
      .map((session) => session.date),
  );
  const changeableIds = new Set(
    stored
      .filter((session) => !session.oneOff && !hasOpened(session, now))
      .map((session) => session.id),
  );

  function maySave(session: Wanted): boolean {
    if (storedIds.has(session.id)) return changeableIds.has(session.id);
    return session.endsAt > now && !openedDates.has(session.date);
  }

  const toSave = wanted.filter(maySave);
  const idsToRemove = [...changeableIds].filter((id) => !wantedIds.has(id));
  const hasNewTimes =
    idsToRemove.length > 0 || toSave.some(({ id }) => !storedIds.has(id));
  return { toSave, idsToRemove, hasNewTimes };
}
