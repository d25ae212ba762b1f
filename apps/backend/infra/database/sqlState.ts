import pg from "pg";

export const MISSING_REFERENCE = "23503";
export const DEADLOCK = "40P01";
export const MISSING_TABLE = "42P01";

/** PostgreSQL's code for what it refused, however deeply the error is wrapped. */
export function sqlStateOf(error: unknown): string | undefined {
  if (error instanceof pg.DatabaseError) return error.code;
  return error instanceof Error ? sqlStateOf(error.cause) : undefined;
}
