import { isTooYoung, needsGuardian } from "@lednacek/domain/age";
import type { CalendarDate } from "@lednacek/domain/calendarDate";
import { t } from "@lednacek/i18n";
import type { Newcomer } from "@lednacek/types/auth";

import { invalid } from "../../refusal";
import type { UserRow } from "../account/userRepository";
import { requireOtherMailbox } from "../guardian/guardianRules";

/** How a new account starts, if it may start at all. */
export function passAgeGate(
  { birthDate, guardianContact, email }: Newcomer & { email: string },
  today: CalendarDate,
): Pick<UserRow, "status" | "guardianContact"> {
  if (birthDate > today)
    throw invalid({ birthDate: t("account:refusal.bornInFuture") });
  if (isTooYoung(birthDate, today))
    throw invalid({ birthDate: t("account:refusal.tooYoung") });
  if (!needsGuardian(birthDate, today))
    return { status: "active", guardianContact: null };

  if (!guardianContact)
    throw invalid({ guardianContact: t("guardian:refusal.contactMissing") });
  requireOtherMailbox(guardianContact, email);
  return { status: "pendingGuardian", guardianContact };
}
