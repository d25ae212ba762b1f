import { toPragueTime } from "@lednacek/domain/pragueTime";
import { t } from "@lednacek/i18n";
import { formatAtTime, formatDay } from "@lednacek/i18n/formatDate";

import type { Connection } from "../../infra/database/database";
import { makeRateLimit } from "../../rateLimit/rateLimit";
import { notifyMembers } from "../notification/notifyMembers";
import type { SessionChange } from "./changeSession";

/** Each of these changes can ring every member's phone, so they share one allowance. */
export function makeAnnouncementLimit(database: Connection) {
  return makeRateLimit(database, {
    name: "sessionChanges",
    times: 60,
    perMinutes: 60,
  });
}

/** Tells the other members, unless the session has begun and the news would come too late. */
export async function announceChange(
  news: "cancelled" | "restored" | "added" | "removed",
  { transaction, activity, session, now }: SessionChange,
  authorId: string,
): Promise<void> {
  if (session.startsAt <= now) return;

  const start = toPragueTime(session.startsAt);
  const activityId = activity.id;
  await notifyMembers(transaction, {
    activityId,
    kind: "sessionChange",
    title: activity.name,
    body: t(`session:push.${news}`, {
      when: `${formatDay(start)} ${formatAtTime(start)}`,
      reason: session.cancelReason,
      place: session.placeName,
    }),
    screen:
      news === "removed"
        ? { name: "Activity", activityId }
        : { name: "Session", activityId, sessionId: session.id },
    exceptUserId: authorId,
  });
}
