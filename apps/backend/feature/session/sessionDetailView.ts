import { isCheckInOpen } from "@lednacek/domain/checkIn";
import { memberNameFor } from "@lednacek/domain/memberName";
import { toPragueDate, toPragueTime } from "@lednacek/domain/pragueTime";
import { canManage } from "@lednacek/domain/roles";
import type { SessionDetail, SessionMember } from "@lednacek/types/session";

import type { MemberAccess } from "../activity/accessRules";
import type { PresenceRow } from "../attendance/presenceRepository";
import type { SessionRow } from "./sessionRepository";
import { pinOf, toSession } from "./sessionView";

type Reader = MemberAccess & { userId: string };

function toSessionMember(
  { userId, displayName, attendance, recordedBy }: PresenceRow,
  reader: Reader,
): SessionMember {
  return {
    userId,
    displayName: memberNameFor(reader, displayName),
    isOwn: userId === reader.userId,
    presence: attendance && {
      source: attendance.source,
      confirmedAt: toPragueTime(attendance.confirmedAt),
      recordedBy: recordedBy && memberNameFor(reader, recordedBy),
    },
  };
}

export function toSessionDetail(
  session: SessionRow,
  rows: PresenceRow[],
  reader: Reader,
  now: Date,
): SessionDetail {
  const { activity } = reader;
  const present = rows.filter((row) => row.attendance);
  const own = present.filter((row) => row.userId === reader.userId);

  // Past lists would add up to the grid, which is for administrators.
  const isToday =
    session.date === toPragueDate(now) || isCheckInOpen(session, now);
  const shownToMember = isToday ? present : own;
  const shown = reader.role === "member" ? shownToMember : rows;

  return {
    ...toSession(session),
    ...pinOf(session, activity),
    attended: own.length > 0,
    activityName: activity.name,
    kind: session.kind,
    radiusM: activity.radiusM,
    hasOwnPin: session.lat !== null,
    waterC: session.waterC,
    archived: activity.archived,
    canManage: canManage(reader.role, activity),
    attendeeCount: present.length,
    members: shown.map((row) => toSessionMember(row, reader)),
  };
}
