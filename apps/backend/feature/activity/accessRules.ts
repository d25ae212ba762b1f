import type { Role } from "@lednacek/domain/vocabulary";
import { t } from "@lednacek/i18n";

import { forbidden, notFound, notPossible } from "../../refusal";
import type { Access, ActivityRow } from "./accessRepository";

export type MemberAccess = { activity: ActivityRow; role: Role };

function isVisible(
  { activity, membership }: Access,
  invitation: string | undefined,
): boolean {
  if (activity.hidden) return false;
  if (membership?.state === "active" || membership?.state === "pending")
    return true;
  return activity.listed || invitation === activity.invitationCode;
}

/** To an outsider without its invitation, an activity kept out of Discover does not exist. */
export function requireVisible(
  access: Access | undefined,
  invitation?: string,
): Access {
  if (!access || !isVisible(access, invitation))
    throw notFound(t("server:activityNotFound"));
  return access;
}

/** Somebody once removed or rejected has to ask even a public activity. */
export function joinNeedsApproval(
  activity: ActivityRow,
  wasTurnedAway = false,
): boolean {
  return activity.visibility === "approval" || wasTurnedAway;
}

export function requireMember(access: Access | undefined): MemberAccess {
  const { activity, membership } = requireVisible(access);
  if (membership?.state !== "active")
    throw forbidden("membersOnly", t("server:membersOnly"));
  return { activity, role: membership.role };
}

export function requireAdministrator(access: Access | undefined): MemberAccess {
  const member = requireMember(access);
  if (member.role === "member")
    throw forbidden("administratorsOnly", t("server:administratorsOnly"));
  return member;
}

export function requireOwner(access: Access | undefined): MemberAccess {
  const member = requireMember(access);
  if (member.role !== "owner")
    throw forbidden("ownerOnly", t("server:ownerOnly"));
  return member;
}

export function requireNotArchived(activity: ActivityRow): void {
  if (activity.archived) throw notPossible("archived", t("server:archived"));
}
