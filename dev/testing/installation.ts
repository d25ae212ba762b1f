import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { connect } from "@lednacek/backend/infra/database/database";
import { pino } from "pino";

import {
  createDatabase,
  dropDatabase,
  testDatabaseUrl,
} from "../server/databases";
import { startMailbox } from "../services/mailbox";
import { createMigratedDatabase } from "./createMigratedDatabase";

type Options = { migrated?: boolean; templateUrl?: string };

/** What an operator prepares for the production server: a database, a folder and a mail server. */
export async function prepareInstallation({
  migrated = true,
  templateUrl,
}: Options = {}) {
  const databaseUrl = testDatabaseUrl();
  if (migrated) await createMigratedDatabase(databaseUrl, templateUrl);
  else await createDatabase(databaseUrl);
  const database = connect(databaseUrl, pino({ enabled: false }));

  const photoDirectory = await mkdtemp(join(tmpdir(), "lednacek-photos-"));
  const mailbox = await startMailbox({ smtpPort: 0, webPort: 0 });

  return {
    database,
    settings: {
      DATABASE_URL: databaseUrl,
      HOST: "127.0.0.1",
      PORT: "0",
      PUBLIC_URL: "https://lednacek.example",
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: "lednacek@example.com",
      PHOTO_DIR: photoDirectory,
    },
    async remove(): Promise<void> {
      await Promise.all([mailbox.close(), database.$client.end()]);
      await dropDatabase(databaseUrl);
      await rm(photoDirectory, { recursive: true });
    },
  };
}
