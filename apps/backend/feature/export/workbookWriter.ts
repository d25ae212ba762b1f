import { spawn } from "node:child_process";
import { once } from "node:events";
import { createRequire } from "node:module";
import { pipeline } from "node:stream/promises";

import { t } from "@lednacek/i18n";

import { oneAtATime } from "../../oneAtATime";
import { type EntryBatches, headerRow, toTableRow } from "./entryTable";

// By the package's name, because the server's bundle runs from another folder.
const SCRIPT = createRequire(import.meta.url).resolve(
  "@lednacek/backend/feature/export/workbookProcess.ts",
);
const COLLECT_GARBAGE_EARLY = "--max-semi-space-size=1";
const TIMEOUT_MS = 30_000;

async function* writeRowsAsJson(batches: EntryBatches): AsyncGenerator<string> {
  yield `[${JSON.stringify(headerRow)}`;
  for await (const batch of batches)
    yield batch
      .map((entry) => `,${JSON.stringify(toTableRow(entry))}`)
      .join("");
  yield "]";
}

async function writeInOwnProcess(batches: EntryBatches): Promise<Buffer[]> {
  const child = spawn(
    process.execPath,
    [COLLECT_GARBAGE_EARLY, "--import", "tsx", SCRIPT, t("export:file.sheet")],
    {
      // Its error messages could quote a note, so they stay out of the log.
      stdio: ["pipe", "pipe", "ignore"],
      timeout: TIMEOUT_MS,
    },
  );
  const [chunks, [exitCode]] = await Promise.all([
    child.stdout.toArray(),
    once(child, "close"),
    pipeline(writeRowsAsJson(batches), child.stdin),
  ]);
  if (exitCode !== 0)
    throw new Error(`The workbook's process ended with ${exitCode}`);
  return chunks;
}

/**
 * xlsx writes a workbook in one go, which for a large diary takes seconds and more memory than the
 * whole server. So it runs in a short-lived process, and only one at a time.
 */
export function makeWorkbookWriter() {
  return oneAtATime(writeInOwnProcess);
}
