import pg from "pg";
import { vi } from "vitest";

/** How many statements reach PostgreSQL during a call, the look-up of the sign-in included. */
export async function countQueries(call: () => Promise<unknown>) {
  const query = vi.spyOn(pg.Client.prototype, "query");
  try {
    await call();
    return query.mock.calls.length;
  } finally {
    query.mockRestore();
  }
}
