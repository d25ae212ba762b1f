import { connect } from "@lednacek/backend/infra/database/database";
import { migrateDatabase } from "@lednacek/backend/infra/database/migrateDatabase";
import { pino } from "pino";

import { copyDatabase, createDatabase } from "../server/databases";

/** Copying a migrated template takes a quarter of the time that migrating does. */
export async function createMigratedDatabase(
  databaseUrl: string,
  templateUrl?: string,
): Promise<void> {
  if (templateUrl) return copyDatabase(templateUrl, databaseUrl);

  await createDatabase(databaseUrl);
  const logger = pino({ enabled: false });
  const database = connect(databaseUrl, logger);
  await migrateDatabase(database, logger).finally(() => database.$client.end());
}
