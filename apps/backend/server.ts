import { once } from "node:events";

import { serve } from "@hono/node-server";
import { pino } from "pino";

import { makeApp } from "./app";
import { configSchema, readConfig, settingsOf } from "./config";
import type { Dependencies } from "./dependencies";
import { jobs } from "./feature/features";
import { connect } from "./infra/database/database";
import { startWorker } from "./infra/jobs/worker";
import { makeRealServices } from "./realServices";

const config = readConfig(configSchema);
const logger = pino({ level: config.LOG_LEVEL });

const dependencies: Dependencies = {
  ...makeRealServices(config, logger),
  database: connect(config.DATABASE_URL, logger),
  clock: () => new Date(),
  logger,
  settings: settingsOf(config),
};

const worker = await startWorker(jobs, dependencies);
const server = serve(
  {
    fetch: makeApp(dependencies).fetch,
    hostname: config.HOST,
    port: config.PORT,
  },
  ({ port }) => logger.info({ port }, "listening"),
);

await Promise.race([once(process, "SIGTERM"), once(process, "SIGINT")]);
logger.info("finishing requests and jobs");
await Promise.all([once(server.close(), "close"), worker.stop()]);
await Promise.all([
  dependencies.pushSender.close(),
  dependencies.database.$client.end(),
]);
