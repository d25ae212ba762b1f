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

const casing = "snake_case";

function givingUpAfter(timeoutMs: number): pg.PoolConfig {
  return {
    connectionTimeoutMillis: timeoutMs,
    query_timeout: timeoutMs,
    // Only in this mode does pg close a connection that timed out, rather than use it again.
    pipeline: true,
    // PostgreSQL gives up too, so an instance that is cut off holds no locks.
    statement_timeout: timeoutMs,
    idle_in_transaction_session_timeout: timeoutMs,
  };
}

/** Without `timeoutMs` a query takes as long as it needs, as a migration may. */
export function connect(
  databaseUrl: string,
  logger: Logger,
  timeoutMs?: number,
): Connection {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 20_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    ...(timeoutMs && givingUpAfter(timeoutMs)),
  });
  // Without these listeners a lost connection would end the process.
  const logLoss = (error: Error) =>
    logger.warn(describeFault(error), "database connection lost");
  pool.on("error", logLoss);
  pool.on("connect", (client) => client.on("error", logLoss));

  const database = drizzle({ client: pool, casing });
  // Left to take the client itself, Drizzle never gives it back when `begin` fails.
  database.transaction = async (work, options) => {
    const client = await pool.connect();
    try {
      return await drizzle({ client, casing }).transaction(work, options);
    } finally {
      client.release();
    }
  };
  return database;
}
