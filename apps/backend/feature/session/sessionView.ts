import { toPragueTime } from "@lednacek/domain/pragueTime";
import type { Session } from "@lednacek/types/session";

import type { SessionRow } from "./sessionRepository";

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
