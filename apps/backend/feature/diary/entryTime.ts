import { datePart } from "@lednacek/domain/calendarDate";
import { pragueInstant, toPragueDate } from "@lednacek/domain/pragueTime";
import { t } from "@lednacek/i18n";
import { EARLIEST_ENTRY_DATE } from "@lednacek/types/diary";

import { invalid } from "../../refusal";

const OFFSET = /(Z|[+-]\d\d:\d\d)$/;

/** Reads an entry's `at`. Later today is fine, since a check-in can precede its session. */
export function readEntryTime(at: string, now: Date): Date {
  if (at < EARLIEST_ENTRY_DATE)
    throw invalid({ at: t("diary:refusal.tooOld") });

  const instant = OFFSET.test(at)
    ? new Date(at)
    : pragueInstant(datePart(at), at.slice(11));
  if (instant > now && toPragueDate(instant) !== toPragueDate(now))
    throw invalid({ at: t("diary:refusal.future") });
  return instant;
}
