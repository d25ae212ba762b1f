import {
  toDelimitedLines,
  toDelimitedText,
} from "@lednacek/domain/delimitedText";
import type { ExportFormat } from "@lednacek/types/export";

import { toEntry } from "../diary/entryView";
import { type EntryBatches, headerRow, toTableRow } from "./entryTable";

const DELIMITERS = { csv: ",", tsv: "\t" } as const;

async function* writeDelimited(
  batches: EntryBatches,
  delimiter: "," | "\t",
): AsyncGenerator<string> {
  yield toDelimitedText([headerRow], delimiter);
  for await (const batch of batches)
    yield toDelimitedLines(batch.map(toTableRow), delimiter);
}

async function* writeJson(batches: EntryBatches): AsyncGenerator<string> {
  yield '{"entries":[';
  let separator = "\n";
  for await (const batch of batches) {
    const lines = batch.map((entry) => JSON.stringify(toEntry(entry)));
    yield separator + lines.join(",\n");
    separator = ",\n";
  }
  yield "\n]}\n";
}

export function writeTextFile(
  batches: EntryBatches,
  format: Exclude<ExportFormat, "xls">,
): AsyncGenerator<string> {
  return format === "json"
    ? writeJson(batches)
    : writeDelimited(batches, DELIMITERS[format]);
}
