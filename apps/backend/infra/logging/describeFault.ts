import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";

type Fault = {
  error: string;
  code?: string;
  query?: string;
  stack?: string;
  cause?: Fault;
};

/** An error fit for the log. Drizzle's and PostgreSQL's own messages quote users' data. */
export function describeFault(error: unknown): Fault {
  if (error instanceof DrizzleQueryError) {
    return {
      error: "query failed",
      query: error.query,
      cause: describeFault(error.cause),
    };
  }
  if (error instanceof pg.DatabaseError) {
    return {
      error: error.constraint ?? error.routine ?? "refused by PostgreSQL",
      code: error.code,
    };
  }
  if (error instanceof Error) return { error: error.name, stack: error.stack };
  return { error: typeof error };
}
