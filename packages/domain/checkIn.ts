/** The server holds times as dates, the phone as the API's text. */
type Time = Date | string;

type TimedSession = {
  startsAt: Time;
  endsAt: Time;
  opensAt: Time;
  closesAt: Time;
  cancelReason: string | null;
};

const MAX_ACCURACY_ALLOWANCE_M = 100;

export function isNearEnough(
  distanceM: number,
  radiusM: number,
  accuracyM: number,
): boolean {
  return distanceM <= radiusM + Math.min(accuracyM, MAX_ACCURACY_ALLOWANCE_M);
}

function isBetween(now: Date, start: Time, end: Time): boolean {
  return new Date(start) <= now && now <= new Date(end);
}

export function isCheckInOpen(session: TimedSession, now: Date): boolean {
  return (
    session.cancelReason === null &&
    isBetween(now, session.opensAt, session.closesAt)
  );
}

/**
 * Of one activity's open sessions: the running one, else the one with the nearest start.
 * Having attended it changes nothing, so a second tap cannot land on its neighbour.
 */
export function sessionToOffer<Session extends TimedSession>(
  sessions: Session[],
  now: Date,
): Session | undefined {
  const open = sessions.filter((session) => isCheckInOpen(session, now));
  const running = open.filter(({ startsAt, endsAt }) =>
    isBetween(now, startsAt, endsAt),
  );
  const gapTo = ({ startsAt }: Session) =>
    Math.abs(new Date(startsAt).getTime() - now.getTime());

  const candidates = running.length > 0 ? running : open;
  return candidates.sort((first, second) => gapTo(first) - gapTo(second))[0];
}
