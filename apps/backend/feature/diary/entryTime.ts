import { datePart } from "@lednacek/domain/calendarDate";
import {
  pragueInstant,
  pragueSpan,
  toPragueDate,
} from "@lednacek/domain/pragueTime";
import { t } from "@lednacek/i18n";
import type { OpenDateRange } from "@lednacek/types/dateFields";
import { EARLIEST_ENTRY_DATE } from "@lednacek/types/diary";

import { invalid } from "../../refusal";

const ALL_TIME = { from: "1900-01-01", to: "2099-12-31" };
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

/** An end that is left open takes in every entry that there can be. */
export function entrySpan({ from, to }: OpenDateRange): {
  start: Date;
  end: Date;
} {
  return pragueSpan({ from: from ?? ALL_TIME.from, to: to ?? ALL_TIME.to });
}
