import { diaryEntries } from "@lednacek/drizzle/schema/diary";
import type { AverageMeasures } from "@lednacek/types/entryComparison";
import {
  and,
  count,
  eq,
  ne,
  type SQL,
  type SQLWrapper,
  sql,
} from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { onlyRow } from "../../infra/database/queryTools";
import type { EntryRow } from "./entryRepository";

function averageOf(value: SQLWrapper, decimals: number): SQL<number | null> {
  return sql`round(avg(${value}), ${decimals})::float`;
}

export function makeComparisonRepository(database: Database) {
  return {
    async averageOfOthers({
      id,
      userId,
      type,
    }: EntryRow): Promise<AverageMeasures> {
      const rows = await database
        .select({
          count: count(),
          waterC: averageOf(diaryEntries.waterC, 1),
          airC: averageOf(diaryEntries.airC, 1),
          durationSec: averageOf(diaryEntries.durationSec, 0),
          distanceM: averageOf(diaryEntries.distanceM, 0),
          feelingChange: averageOf(
            sql`${diaryEntries.feelAfter} - ${diaryEntries.feelBefore}`,
            1,
          ),
        })
        .from(diaryEntries)
        .where(
          and(
            eq(diaryEntries.userId, userId),
            eq(diaryEntries.type, type),
            ne(diaryEntries.id, id),
          ),
        );
      return onlyRow(rows);
    },
  };
}
