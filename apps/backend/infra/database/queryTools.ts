import { type SQL, type SQLWrapper, sql } from "drizzle-orm";

/**
 * Builds a prepared statement on its first use. Making a repository then costs nothing, so each
 * transaction can make its own.
 */
export function once<Statement>(build: () => Statement): () => Statement {
  let statement: Statement | undefined;
  return () => {
    statement ??= build();
    return statement;
  };
}

/** The row of a query that always gives one. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error("The query gave no row");
  return row;
}

export function inCzechOrder(text: SQLWrapper): SQL {
  return sql`${text} collate "cs-CZ-x-icu"`;
}

/** Ask the database for one row more than `size`: it tells whether another page follows. */
export function toPage<Row, Cursor>(
  found: Row[],
  size: number,
  cursorOf: (row: Row) => Cursor,
): { rows: Row[]; nextCursor: Cursor | null } {
  const rows = found.slice(0, size);
  const last = found.length > size ? rows.at(-1) : undefined;
  return { rows, nextCursor: last ? cursorOf(last) : null };
}
