import { t } from "@lednacek/i18n";
import type { DiaryEntry, EntryPage, EntryQuery } from "@lednacek/types/diary";
import type { ComparedEntry } from "@lednacek/types/entryComparison";

import type { Dependencies } from "../../dependencies";
import { toPage } from "../../infra/database/queryTools";
import { notFound } from "../../refusal";
import { makeComparisonRepository } from "./comparisonRepository";
import { type EntryRow, makeEntryRepository } from "./entryRepository";
import { entrySpan } from "./entryTime";
import { toEntry } from "./entryView";
import { makeImportRepository } from "./importRepository";

const PAGE_SIZE = 50;
const LOWEST_ID = "00000000-0000-0000-0000-000000000000";

function cursorOf({ at, id }: EntryRow): string {
  return `${at.toISOString()}_${id}`;
}

export function makeReadEntryUsecase({ database }: Dependencies) {
  const entries = makeEntryRepository(database);
  const comparisons = makeComparisonRepository(database);
  const imports = makeImportRepository(database);

  return {
    async list(
      userId: string,
      { type, from, to, cursor }: EntryQuery,
    ): Promise<EntryPage> {
      const { start, end } = entrySpan({ from, to });
      const before = cursor ?? { at: end, id: LOWEST_ID };
      const found = await entries.listPage({
        userId,
        type,
        start,
        before,
        limit: PAGE_SIZE + 1,
      });
      const { rows, nextCursor } = toPage(found, PAGE_SIZE, cursorOf);
      return { entries: rows.map(toEntry), nextCursor };
    },

    async read(userId: string, id: string): Promise<ComparedEntry> {
      const entry = await entries.find(userId, id);
      if (!entry) throw notFound(t("diary:refusal.notFound"));

      const [[previous], average] = await Promise.all([
        entries.listPage({
          userId,
          type: entry.type,
          start: entrySpan({ from: null, to: null }).start,
          before: { at: entry.at, id },
          limit: 1,
        }),
        comparisons.averageOfOthers(entry),
      ]);
      return {
        ...toEntry(entry),
        comparison: { previous: previous ? toEntry(previous) : null, average },
      };
    },

    async readImport(userId: string, sessionId: string): Promise<DiaryEntry> {
      const entry = await imports.find(userId, sessionId);
      if (!entry) throw notFound(t("diary:refusal.notFound"));
      return toEntry(entry);
    },
  };
}
