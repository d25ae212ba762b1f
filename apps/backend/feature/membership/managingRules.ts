import { needsGuardian } from "@lednacek/domain/age";
import type { CalendarDate } from "@lednacek/domain/calendarDate";
import type { MembershipState, Role } from "@lednacek/domain/vocabulary";
import { t } from "@lednacek/i18n";

import { forbidden, notPossible } from "../../refusal";

/** The member or applicant whom an administrator acts on. */
export type Target = {
  role: Role;
  state: MembershipState;
  birthDate: CalendarDate;
};

export function requireApplicant(target: Target | undefined): void {
  if (target?.state !== "pending")
    throw notPossible("noSuchRequest", t("membership:refusal.noSuchRequest"));
}

export function requireMemberBelowOwner(target: Target | undefined): void {
  if (target?.state !== "active")
    throw notPossible("noSuchMember", t("membership:refusal.noSuchMember"));
  if (target.role === "owner")
    throw forbidden(
      "ownerIsProtected",
      t("membership:refusal.ownerIsProtected"),
    );
}

/** One answer for every reason, so that it does not say who is a child. */
export function requirePossibleOwner(
  target: Target | undefined,
  today: CalendarDate,
): void {
  if (target?.state !== "active" || needsGuardian(target.birthDate, today))
    throw notPossible("cannotOwn", t("membership:refusal.cannotOwn"));
}
