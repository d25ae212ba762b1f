import type { Cell } from "@lednacek/domain/delimitedText";
import { toPragueTime } from "@lednacek/domain/pragueTime";
import { t } from "@lednacek/i18n";

import type { EntryRow } from "../diary/entryRepository";

export type EntryBatches = AsyncIterable<EntryRow[]>;

const COLUMNS = [
  "at",
  "type",
  "placeName",
  "waterC",
  "airC",
  "durationSec",
  "distanceM",
  "feelBefore",
  "feelAfter",
  "source",
  "airSource",
  "note",
] as const;

export const headerRow: Cell[] = COLUMNS.map((column) =>
  t(`export:column.${column}`),
);

export function toTableRow(entry: EntryRow): Cell[] {
  const cells = {
    ...entry,
    at: toPragueTime(entry.at),
    type: t(`diary:type.${entry.type}`),
    source: t(`export:source.${entry.source}`),
    airSource: entry.airFromForecast ? t("export:source.forecast") : null,
  };
  return COLUMNS.map((column) => cells[column]);
}
