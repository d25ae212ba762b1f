import { datePart } from "@lednacek/domain/calendarDate";
import type { HomeActivity } from "@lednacek/types/home";
import type { OwnSession } from "@lednacek/types/session";

type Agenda = {
  next: OwnSession | undefined;
  /** A session ahead that people might otherwise turn up for. */
  cancelled: OwnSession | undefined;
  attendedToday: OwnSession | undefined;
};

export function agendaOf({ sessions }: HomeActivity, now: string): Agenda {
  const ahead = sessions.filter(
    ({ closesAt }) => Date.parse(closesAt) >= Date.parse(now),
  );
  return {
    next: ahead.find(
      ({ cancelReason, attended }) => cancelReason === null && !attended,
    ),
    cancelled: ahead.find(({ cancelReason }) => cancelReason !== null),
    attendedToday: sessions.findLast(
      ({ startsAt, cancelReason, attended }) =>
        cancelReason === null &&
        attended &&
        datePart(startsAt) === datePart(now),
    ),
  };
}

function firstStartOf({ sessions: [first] }: HomeActivity): number {
  return first ? Date.parse(first.startsAt) : Number.MAX_SAFE_INTEGER;
}

/** Today's sessions count all day, so a check-in does not reshuffle the cards. */
export function soonestFirst(activities: HomeActivity[]): HomeActivity[] {
  return [...activities].sort(
    (first, second) => firstStartOf(first) - firstStartOf(second),
  );
}
