import { t } from "@lednacek/i18n";
import ical, {
  ICalCalendarMethod,
  type ICalEventData,
  ICalEventStatus,
} from "ical-generator";

import type { ActivityRow } from "../activity/accessRepository";
import type { SessionRow } from "../session/sessionRepository";
import { pinOf } from "../session/sessionView";

const REFRESH_SECONDS = 60 * 60;

function toEvent(
  activity: ActivityRow,
  session: SessionRow,
  now: Date,
): ICalEventData {
  const { lat, lng } = pinOf(session, activity);
  const isCancelled = session.cancelReason !== null;
  return {
    id: `${session.id}@lednacek`,
    stamp: now,
    // A later file carries a higher number, so importing it updates the events of an earlier one.
    sequence: Math.floor(now.getTime() / 60_000),
    start: session.startsAt,
    end: session.endsAt,
    // Some calendars ignore the status, so the title says it too.
    summary: isCancelled
      ? t("calendar:cancelledEvent", { name: activity.name })
      : activity.name,
    status: isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    location: {
      title: session.placeName,
      geo: { lat, lon: lng },
    },
  };
}

/**
 * One UTC event a session. The activity's description and the reasons for cancelling stay out:
 * they can name people, and a subscribed calendar is copied to its provider's servers.
 */
export function toCalendarFile(
  activity: ActivityRow,
  sessions: SessionRow[],
  now: Date,
): string {
  const calendar = ical({
    name: activity.name,
    prodId: { company: "Lednacek", product: "Lednacek", language: "CS" },
    method: ICalCalendarMethod.PUBLISH,
    ttl: REFRESH_SECONDS,
    events: sessions.map((session) => toEvent(activity, session, now)),
  });
  // RFC 5545 ends every line, the last one too.
  return `${calendar}\r\n`;
}
