import { isCheckInOpen } from "@lednacek/domain/checkIn";
import { t } from "@lednacek/i18n";
import type { SessionDetail, SessionMember } from "@lednacek/types/session";

import { hasCome } from "./hasCome";

type RollCall = {
  members: SessionMember[];
  sectionOf: (member: SessionMember) => string;
  canCorrect: boolean;
  /** Why the list is empty or shorter than its count. */
  remark: string | null;
};

function remarkOn(
  session: SessionDetail,
  namedCount: number,
  now: string,
): string | null {
  const count = session.attendeeCount;
  if (count > namedCount) return t("session:detail.namesHidden", { count });
  if (count > 0 || session.cancelReason !== null) return null;
  if (isCheckInOpen(session, new Date(now)))
    return t("session:detail.nobodyYet");
  return hasCome(session.opensAt, now)
    ? t("session:detail.nobody")
    : t("session:detail.notOpenYet");
}

function titleOfPresent(
  session: SessionDetail,
  namedCount: number,
  now: string,
): string {
  const count = session.attendeeCount;
  if (count > namedCount) return t("session:detail.ownAttendance");
  const title = isCheckInOpen(session, new Date(now))
    ? t("session:detail.hereToday")
    : t("session:detail.attendance");
  return `${title} · ${count}`;
}

/** Those present first. The absent follow once the session has started, where the server names them. */
export function rollCallOf(session: SessionDetail, now: string): RollCall {
  const isUnderWayOrOver =
    session.cancelReason === null && hasCome(session.startsAt, now);
  const present = session.members.filter((member) => member.presence);
  const absent = session.members.filter((member) => !member.presence);
  const presentTitle = titleOfPresent(session, present.length, now);
  const absentTitle = `${t("session:detail.absent")} · ${absent.length}`;

  return {
    members: isUnderWayOrOver ? [...present, ...absent] : present,
    sectionOf: ({ presence }) => (presence ? presentTitle : absentTitle),
    canCorrect: session.canManage && isUnderWayOrOver,
    remark: remarkOn(session, present.length, now),
  };
}
