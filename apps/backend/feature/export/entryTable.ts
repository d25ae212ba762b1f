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

// Looked up once, because `t` is too slow to call for each of thousands of rows.
const LABELS = {
  outdoorSwim: t("diary:type.outdoorSwim"),
  bath: t("diary:type.bath"),
  shower: t("diary:type.shower"),
  manual: t("export:source.manual"),
  attendance: t("export:source.attendance"),
  forecast: t("export:source.forecast"),
};

export function toTableRow(entry: EntryRow): Cell[] {
  const cells = {
    ...entry,
    at: toPragueTime(entry.at),
    type: LABELS[entry.type],
    source: LABELS[entry.source],
    airSource: entry.airFromForecast ? LABELS.forecast : null,
  };
  return COLUMNS.map((column) => cells[column]);
}
