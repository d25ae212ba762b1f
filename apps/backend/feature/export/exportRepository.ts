import { diaryEntries } from "@lednacek/drizzle/schema/diary";
import { and, count, eq, gte, lt, type SQL, sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { onlyRow } from "../../infra/database/queryTools";
import type { EntryRow } from "../diary/entryRepository";

type ExportFilter = { userId: string; start: Date; end: Date };

const BATCH_SIZE = 100;

function matches({ userId, start, end }: ExportFilter): SQL | undefined {
  return and(
    eq(diaryEntries.userId, userId),
    gte(diaryEntries.at, start),
    lt(diaryEntries.at, end),
  );
}

function comesAfter({ at, id }: EntryRow): SQL {
  return sql`(${diaryEntries.at}, ${diaryEntries.id}) > (${at}, ${id})`;
}

export function makeExportRepository(database: Database) {
  const readBatch = (filter: ExportFilter, last?: EntryRow) =>
    database
      .select()
      .from(diaryEntries)
      .where(and(matches(filter), last && comesAfter(last)))
      .orderBy(diaryEntries.at, diaryEntries.id)
      .limit(BATCH_SIZE);

  return {
    async count(filter: ExportFilter): Promise<number> {
      return database.$count(diaryEntries, matches(filter));
    },

    async measure(filter: ExportFilter) {
      const noteLength = sql<number>`coalesce(sum(length(${diaryEntries.note})), 0)::float`;
      return onlyRow(
        await database
          .select({ entries: count(), noteLength })
          .from(diaryEntries)
          .where(matches(filter)),
      );
    },

    /** Oldest first. Other requests get their turn between two batches. */
    async *readInBatches(filter: ExportFilter): AsyncGenerator<EntryRow[]> {
      let batch = await readBatch(filter);
      while (batch.length > 0) {
        yield batch;
        batch = await readBatch(filter, batch.at(-1));
      }
    },
  };
}
