import {
  drizzle,
  type NodePgDatabase,
  type NodePgQueryResultHKT,
} from "drizzle-orm/node-postgres";
import type { PgDatabase } from "drizzle-orm/pg-core";
import pg from "pg";
import type { Logger } from "pino";

import { describeFault } from "../logging/describeFault";

/** The connection, or a transaction on it. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export type Connection = NodePgDatabase & { $client: pg.Pool };

export function connect(databaseUrl: string, logger: Logger): Connection {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  // Without these listeners a lost connection would end the process.
  const logLoss = (error: Error) =>
    logger.warn(describeFault(error), "database connection lost");
  pool.on("error", logLoss);
  pool.on("connect", (client) => client.on("error", logLoss));
  return drizzle({ client: pool, casing: "snake_case" });
}
