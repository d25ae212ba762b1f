import { isSameMailbox } from "@lednacek/domain/sameMailbox";
import { t } from "@lednacek/i18n";

import { invalid } from "../../refusal";

export function requireOtherMailbox(
  guardianContact: string,
  childEmail: string,
): void {
  if (isSameMailbox(guardianContact, childEmail))
    throw invalid({ guardianContact: t("guardian:refusal.contactIsOwn") });
}
