import { migrationsFolder } from "@lednacek/drizzle/migrationsFolder";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations } from "graphile-worker";
import type { Logger } from "pino";

import { makeWorkerLogger } from "../jobs/workerLogger";
import type { Connection } from "./database";
import { MISSING_TABLE, sqlStateOf } from "./sqlState";

/** Callers take turns, so several instances can each run it as they start. */
export async function migrateDatabase(
  database: Connection,
  logger: Logger,
): Promise<void> {
  const lockHolder = await database.$client.connect();
  try {
    await lockHolder.query("select pg_advisory_lock(hashtext('migrations'))");
    await migrate(database, { migrationsFolder });
    await runMigrations({
      pgPool: database.$client,
      logger: makeWorkerLogger(logger),
    });
  } finally {
    // Closes the connection, which frees the lock.
    lockHolder.release(true);
  }
}

async function countApplied(database: Connection): Promise<number> {
  try {
    const { rows } = await database.$client.query(
      "select id from drizzle.__drizzle_migrations",
    );
    return rows.length;
  } catch (error) {
    if (sqlStateOf(error) === MISSING_TABLE) return 0;
    throw error;
  }
}

export async function requireMigrated(database: Connection): Promise<void> {
  const known = readMigrationFiles({ migrationsFolder });
  if ((await countApplied(database)) < known.length)
    throw new Error("the database is not up to date; run `npm run db:migrate`");
}
