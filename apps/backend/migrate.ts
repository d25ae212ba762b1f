import { pino } from "pino";

import { blameSetting, databaseConfigSchema, readConfig } from "./config";
import { connect } from "./infra/database/database";
import { migrateDatabase } from "./infra/database/migrateDatabase";

const logger = pino();
const database = connect(readConfig(databaseConfigSchema).DATABASE_URL, logger);
await database.$client.query("select 1").catch(blameSetting("DATABASE_URL"));

await migrateDatabase(database, logger);
await database.$client.end();
logger.info("the database is up to date");
