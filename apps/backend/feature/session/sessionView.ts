import type { Point } from "@lednacek/domain/distance";
import { toPragueTime } from "@lednacek/domain/pragueTime";
import type { OwnSession, Session } from "@lednacek/types/session";

import type { OwnSessionRow, SessionRow } from "./sessionRepository";

export function toSession(session: SessionRow): Session {
  return {
    id: session.id,
    startsAt: toPragueTime(session.startsAt),
    endsAt: toPragueTime(session.endsAt),
    opensAt: toPragueTime(session.opensAt),
    closesAt: toPragueTime(session.closesAt),
    placeName: session.placeName,
    oneOff: session.oneOff,
    cancelReason: session.cancelReason,
  };
}

/** A session is held at the activity's present pin, unless it has one of its own. */
export function pinOf(session: SessionRow, activity: Point): Point {
  return { lat: session.lat ?? activity.lat, lng: session.lng ?? activity.lng };
}

export function toOwnSession({ session, source }: OwnSessionRow): OwnSession {
  return { ...toSession(session), attended: source !== null };
}
