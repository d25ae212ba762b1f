import { t } from "@lednacek/i18n";
import { formatNumber } from "@lednacek/i18n/formatNumber";
import type { OpenDateRange } from "@lednacek/types/dateFields";
import type { ExportCount, ExportQuery } from "@lednacek/types/export";

import type { Dependencies } from "../../dependencies";
import { makeRateLimit } from "../../rateLimit/rateLimit";
import { notPossible } from "../../refusal";
import { entrySpan } from "../diary/entryTime";
import { makeExportRepository } from "./exportRepository";
import { writeTextFile } from "./textFile";
import { toDownload } from "./toDownload";
import { makeWorkbookWriter } from "./workbookWriter";

// Both bound the memory that writing a workbook takes.
const MAX_XLS_ENTRIES = 15_000;
const MAX_XLS_NOTE_LENGTH = 3_000_000;

function requireRoomInWorkbook(size: {
  entries: number;
  noteLength: number;
}): void {
  if (size.entries > MAX_XLS_ENTRIES)
    throw notPossible(
      "tooManyForXls",
      t("export:refusal.tooManyForXls", { max: formatNumber(MAX_XLS_ENTRIES) }),
    );
  if (size.noteLength > MAX_XLS_NOTE_LENGTH)
    throw notPossible("tooLongForXls", t("export:refusal.tooLongForXls"));
}

export function makeExportUsecase({ database, logger }: Dependencies) {
  const entries = makeExportRepository(database);
  const writeWorkbook = makeWorkbookWriter();
  const exportLimit = makeRateLimit(database, {
    name: "export",
    times: 60,
    perMinutes: 60,
  });

  return {
    async count(userId: string, range: OpenDateRange): Promise<ExportCount> {
      return { count: await entries.count({ userId, ...entrySpan(range) }) };
    },

    async write(
      userId: string,
      { format, ...range }: ExportQuery,
    ): Promise<ReadableStream> {
      await exportLimit.spend(userId);
      const filter = { userId, ...entrySpan(range) };
      const batches = entries.readInBatches(filter);
      if (format !== "xls")
        return toDownload(writeTextFile(batches, format), logger);

      requireRoomInWorkbook(await entries.measure(filter));
      const workbook = await writeWorkbook(batches);
      return toDownload(workbook.values(), logger);
    },
  };
}
