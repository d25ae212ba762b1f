import { migrationsFolder } from "@lednacek/drizzle/migrationsFolder";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { runMigrations } from "graphile-worker";
import type { Logger } from "pino";

import { makeWorkerLogger } from "../jobs/workerLogger";
import type { Connection } from "./database";

export async function migrateDatabase(
  database: Connection,
  logger: Logger,
): Promise<void> {
  await migrate(database, { migrationsFolder });
  await runMigrations({
    pgPool: database.$client,
    logger: makeWorkerLogger(logger),
  });
}
