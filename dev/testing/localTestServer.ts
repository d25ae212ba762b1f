import { makeApp } from "@lednacek/backend/app";
import { jobs } from "@lednacek/backend/feature/features";
import {
  type Connection,
  connect,
} from "@lednacek/backend/infra/database/database";
import { runDueJobs } from "@lednacek/backend/infra/jobs/worker";
import { pino } from "pino";

import type { Dependencies } from "../../apps/backend/dependencies";
import { dropDatabase, testDatabaseUrl } from "../server/databases";
import { devSettings } from "../server/devSettings";
import { makeMemoryPhotoStorage } from "../services/memoryPhotoStorage";
import { makeRecordingMailer } from "../services/recordingMailer";
import { makeRecordingPushSender } from "../services/recordingPushSender";
import { makeStandInForecast } from "../services/standInForecast";
import { makeStandInGoogleVerifier } from "../services/standInGoogleVerifier";
import { createMigratedDatabase } from "./createMigratedDatabase";
import { sendToApp } from "./sendToApp";
import { TEST_START, type TestRequest } from "./testServer";

async function emptyTables(database: Connection): Promise<void> {
  const { rows } = await database.$client.query<{ name: string }>(
    "select quote_ident(tablename) as name from pg_tables where schemaname = 'public'",
  );
  const tables = [
    ...rows.map((row) => row.name),
    "graphile_worker._private_jobs",
  ];
  await database.$client.query(
    tables.map((table) => `delete from ${table};`).join(""),
  );
}

/** The backend in this process, with its stand-ins open to the test. Call `open` first. */
export function makeLocalTestServer(publicUrl = "https://lednacek.example") {
  const databaseUrl = testDatabaseUrl();
  const logLines: string[] = [];
  const logger = pino({}, { write: (line: string) => logLines.push(line) });
  const database = connect(databaseUrl, logger);
  let now = new Date(TEST_START);

  const freshDependencies = () => ({
    database,
    logger,
    clock: () => now,
    settings: devSettings(publicUrl),
    mailer: makeRecordingMailer(),
    pushSender: makeRecordingPushSender(),
    photoStorage: makeMemoryPhotoStorage(),
    googleVerifier: makeStandInGoogleVerifier(),
    forecast: makeStandInForecast(),
  });
  const dependencies = freshDependencies();
  let app = makeApp(dependencies);

  /** Swaps dependencies until the next reset: `server.replace({ forecast: undefined })`. */
  function replace(replacements: Partial<Dependencies>): void {
    app = makeApp(Object.assign(dependencies, replacements));
  }

  const runJobs = () => runDueJobs(jobs, dependencies);

  return {
    databaseUrl,
    dependencies,
    logLines,
    replace,
    runJobs,
    app: () => app,

    open: (templateUrl?: string) =>
      createMigratedDatabase(databaseUrl, templateUrl),

    send: (request: TestRequest) => sendToApp(app, request),

    async setClock(time: string): Promise<void> {
      now = new Date(time);
    },

    /** Runs the jobs that wait for a retry or a delay, without the wait. */
    async runWaitingJobs(): Promise<void> {
      await database.$client.query(
        "select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())",
      );
      await runJobs();
    },

    mails: () => runJobs().then(() => dependencies.mailer.sent),
    pushes: () => runJobs().then(() => dependencies.pushSender.sent),

    async reset(): Promise<void> {
      await emptyTables(database);
      now = new Date(TEST_START);
      logLines.length = 0;
      replace(freshDependencies());
    },

    async close(): Promise<void> {
      await database.$client.end();
      await dropDatabase(databaseUrl);
    },
  };
}
