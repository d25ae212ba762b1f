import { pragueSpan } from "@lednacek/domain/pragueTime";
import { t } from "@lednacek/i18n";
import type { DiaryEntry, EntryPage, EntryQuery } from "@lednacek/types/diary";
import type { ComparedEntry } from "@lednacek/types/entryComparison";

import type { Dependencies } from "../../dependencies";
import { notFound } from "../../refusal";
import { makeComparisonRepository } from "./comparisonRepository";
import { makeEntryRepository } from "./entryRepository";
import { toEntry } from "./entryView";
import { makeImportRepository } from "./importRepository";

const PAGE_SIZE = 50;
const ALL_TIME = { from: "1900-01-01", to: "2099-12-31" };
const LOWEST_ID = "00000000-0000-0000-0000-000000000000";

export function makeReadEntryUsecase({ database }: Dependencies) {
  const entries = makeEntryRepository(database);
  const comparisons = makeComparisonRepository(database);
  const imports = makeImportRepository(database);

  return {
    async list(
      userId: string,
      { type, from, to, cursor }: EntryQuery,
    ): Promise<EntryPage> {
      const { start, end } = pragueSpan({
        from: from ?? ALL_TIME.from,
        to: to ?? ALL_TIME.to,
      });
      const before = cursor ?? { at: end, id: LOWEST_ID };
      // One row more than a page tells whether another page follows.
      const rows = await entries.listPage({
        userId,
        type,
        start,
        before,
        limit: PAGE_SIZE + 1,
      });
      const last = rows.length > PAGE_SIZE && rows[PAGE_SIZE - 1];
      return {
        entries: rows.slice(0, PAGE_SIZE).map(toEntry),
        nextCursor: last ? `${last.at.toISOString()}_${last.id}` : null,
      };
    },

    async read(userId: string, id: string): Promise<ComparedEntry> {
      const entry = await entries.find(userId, id);
      if (!entry) throw notFound(t("diary:refusal.notFound"));

      const [[previous], average] = await Promise.all([
        entries.listPage({
          userId,
          type: entry.type,
          start: new Date(ALL_TIME.from),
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
