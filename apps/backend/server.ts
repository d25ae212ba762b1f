import { access, constants, mkdir } from "node:fs/promises";

import { pino } from "pino";

import { makeApp } from "./app";
import { blameSetting, configSchema, readConfig, settingsOf } from "./config";
import type { Dependencies } from "./dependencies";
import { jobs } from "./feature/features";
import { connect } from "./infra/database/database";
import { requireMigrated } from "./infra/database/migrateDatabase";
import { startWorker } from "./infra/jobs/worker";
import { describeFault } from "./infra/logging/describeFault";
import { listen } from "./listen";
import { makeRealServices } from "./realServices";

const LONGEST_SHUTDOWN_MS = 45_000;

const config = readConfig(configSchema);
const logger = pino({ level: config.LOG_LEVEL });

// Node would print the whole error, which can quote users' data.
process.on("uncaughtException", (error) => {
  logger.fatal(describeFault(error), "crashed");
  process.exit(1);
});

const database = connect(
  config.DATABASE_URL,
  logger,
  config.DATABASE_TIMEOUT_MS,
);
await requireMigrated(database).catch(blameSetting("DATABASE_URL"));

if (!config.S3_BUCKET_URL)
  await mkdir(config.PHOTO_DIR, { recursive: true })
    .then(() => access(config.PHOTO_DIR, constants.W_OK))
    .catch(blameSetting("PHOTO_DIR"));

const dependencies: Dependencies = {
  ...makeRealServices(config, logger),
  database,
  clock: () => new Date(),
  logger,
  settings: settingsOf(config),
};

// The listeners stay, because a signal can come twice: directly, and passed on by npm.
const toldToStop = new Promise((resolve) => {
  process.on("SIGTERM", resolve).on("SIGINT", resolve);
});

const server = await listen(
  makeApp(dependencies),
  config.PORT,
  config.HOST,
).catch(blameSetting("HOST", "PORT"));
const worker = startWorker(jobs, dependencies);
logger.info({ port: server.port }, "listening");

await toldToStop;
logger.info("finishing requests and jobs");
setTimeout(() => {
  logger.error("gave up waiting for requests and jobs");
  process.exit(1);
}, LONGEST_SHUTDOWN_MS).unref();

await Promise.all([server.close(), worker.stop()]);
await Promise.all([dependencies.pushSender.close(), database.$client.end()]);
