// The API for development: the real app and database, with stand-ins for the outside services.
import { fileURLToPath } from "node:url";

import { serve } from "@hono/node-server";
import { makeApp } from "@lednacek/backend/app";
import type { Dependencies } from "@lednacek/backend/dependencies";
import { jobs } from "@lednacek/backend/feature/features";
import { connect } from "@lednacek/backend/infra/database/database";
import { migrateDatabase } from "@lednacek/backend/infra/database/migrateDatabase";
import { startWorker } from "@lednacek/backend/infra/jobs/worker";
import { makeSmtpMailer } from "@lednacek/backend/infra/mail/smtpAdapter";
import { makeDiskPhotoStorage } from "@lednacek/backend/infra/storage/diskAdapter";
import { pino } from "pino";

import { seed } from "../seed/seed";
import { startMailbox } from "../services/mailbox";
import { makeRecordingPushSender } from "../services/recordingPushSender";
import { makeStandInForecast } from "../services/standInForecast";
import { makeStandInGoogleVerifier } from "../services/standInGoogleVerifier";
import { createDatabaseIfMissing, devDatabaseUrl } from "./databases";
import { devApiUrl, devHost, devPorts, LOOPBACK } from "./devAddresses";
import { devSettings } from "./devSettings";
import { waitForPort } from "./waitForPort";
import { welcome } from "./welcome";
import { withCors } from "./withCors";

const logger = pino({ level: process.env.LOG_LEVEL ?? "warn", base: null });

await createDatabaseIfMissing(devDatabaseUrl);
const database = connect(devDatabaseUrl, logger);
await migrateDatabase(database, logger);

const mailbox = await startMailbox({
  smtpPort: devPorts.smtp,
  webPort: devPorts.mailbox,
});

const dependencies: Dependencies = {
  database,
  logger,
  clock: () => new Date(),
  settings: devSettings(devApiUrl),
  mailer: makeSmtpMailer({
    url: mailbox.smtpUrl,
    from: "Ledňáček <lednacek@example.com>",
  }),
  pushSender: makeRecordingPushSender((push) =>
    console.log("push", JSON.stringify(push)),
  ),
  photoStorage: makeDiskPhotoStorage(
    fileURLToPath(new URL("../../.data/photos", import.meta.url)),
  ),
  googleVerifier: makeStandInGoogleVerifier(),
  forecast: makeStandInForecast(),
};

await seed(dependencies);
startWorker(jobs, dependencies);
serve({
  fetch: withCors(makeApp(dependencies)).fetch,
  hostname: devHost,
  port: devPorts.api,
});

await Promise.all([
  waitForPort(devHost, devPorts.api),
  waitForPort(LOOPBACK, devPorts.preview),
  waitForPort(devHost, devPorts.metro),
]);
console.log(welcome);
