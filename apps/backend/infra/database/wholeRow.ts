import { getTableColumns, type SQL, type SQLWrapper, sql } from "drizzle-orm";
import type { PgTable } from "drizzle-orm/pg-core";

/** Drizzle's `insert … select` takes every column, in the table's order. The rest are null here. */
export function wholeRow<Table extends PgTable>(
  table: Table,
  values: Partial<Record<keyof Table["$inferSelect"], SQLWrapper>>,
): SQL {
  const row = Object.keys(getTableColumns(table)).map(
    (name) => values[name] ?? sql`null`,
  );
  return sql.join(row, sql`, `);
}
