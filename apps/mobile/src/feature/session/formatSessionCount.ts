import { t } from "@lednacek/i18n";
import type { Session } from "@lednacek/types/session";

/** `19 termínů`. Cancelled ones are left out, as they are in the ranking. */
export function formatSessionCount(sessions: Session[]): string {
  const valid = sessions.filter(({ cancelReason }) => cancelReason === null);
  return t("session:count", { count: valid.length });
}
