import { createServer } from "node:net";

import { launch } from "@lednacek/dev/testing/productionServer";
import { describe, expect, it, onTestFinished } from "vitest";

import { listenForTest } from "../infra/test/localServer";
import { installationForTest } from "./production";

/** What the server prints as it refuses to start. */
async function complaintAbout(settings) {
  const { child, exitCode, output } = launch(settings);
  onTestFinished(() => void child.kill("SIGKILL"));
  expect(await exitCode).toBe(1);
  return output().trim();
}

describe("the server refuses to start", () => {
  it("naming each missing setting", async () => {
    const complaint = await complaintAbout({ PHOTO_DIR: "photos" });

    expect(complaint.split("\n")).toEqual([
      "DATABASE_URL: not set",
      "PORT: not set",
      "PUBLIC_URL: not set",
      "SMTP_URL: not set",
      "MAIL_FROM: not set",
    ]);
  });

  it("naming each wrong setting", async () => {
    const wrong = {
      DATABASE_URL: "mysql://localhost/lednacek",
      DATABASE_TIMEOUT_MS: "6s",
      PORT: "70000",
      PUBLIC_URL: "lednacek.example",
      SMTP_URL: "https://mail.example",
      MAIL_FROM: "Ledňáček",
      TRUSTED_PROXIES: "yes",
      LOG_LEVEL: "loud",
      APNS_KEY_FILE: "no-such-key.p8",
      FCM_ACCOUNT_FILE: "package.json",
    };

    const complaint = await complaintAbout(wrong);

    expect(complaint.match(/^\w+(?=:)/gm)).toEqual(Object.keys(wrong));
  });

  it("with half of the settings for S3", async () => {
    const { settings } = await installationForTest();

    expect(await complaintAbout({ ...settings, S3_ACCESS_KEY_ID: "key" })).toBe(
      "S3_BUCKET_URL: not set, though S3_ACCESS_KEY_ID is",
    );
  });

  it("with a photo folder that it cannot write to", async () => {
    const { settings } = await installationForTest();

    expect(
      await complaintAbout({ ...settings, PHOTO_DIR: "package.json/photos" }),
    ).toMatch(/^PHOTO_DIR: ENOTDIR/);
  });

  it("on a port that is taken", async () => {
    const { settings } = await installationForTest();
    const [, PORT] = (await listenForTest(createServer())).split(":");

    expect(await complaintAbout({ ...settings, PORT })).toMatch(
      /^HOST or PORT: .*address already in use/,
    );
  });

  it("on a database that it cannot reach, and keeps the password to itself", async () => {
    const { settings } = await installationForTest({ migrated: false });
    const address = await listenForTest(createServer());

    const complaint = await complaintAbout({
      ...settings,
      DATABASE_URL: `postgres://app:secret@${address}/app`,
      DATABASE_TIMEOUT_MS: "100",
    });

    expect(complaint).toBe(
      "DATABASE_URL: Connection terminated due to connection timeout",
    );
  });

  it("on a database that was never migrated", async () => {
    const { settings } = await installationForTest({ migrated: false });

    expect(await complaintAbout(settings)).toBe(
      "DATABASE_URL: the database is not up to date; run `npm run db:migrate`",
    );
  });

  it("on a database that lacks the newest migration", async () => {
    const { settings, database } = await installationForTest();
    await database.$client.query(`
      delete from drizzle.__drizzle_migrations
      where id = (select max(id) from drizzle.__drizzle_migrations)`);

    expect(await complaintAbout(settings)).toContain("npm run db:migrate");
  });
});
