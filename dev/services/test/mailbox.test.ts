import { makeSmtpMailer } from "@lednacek/backend/infra/mail/smtpAdapter";
import { expect, it, onTestFinished } from "vitest";

import { startMailbox } from "../mailbox";

async function mailboxWith(...subjects) {
  const mailbox = await startMailbox({ smtpPort: 0, webPort: 0 });
  onTestFinished(() => mailbox.close());
  const mailer = makeSmtpMailer({
    url: mailbox.smtpUrl,
    from: "a@example.org",
  });
  for (const subject of subjects) {
    await mailer.send({
      to: "jana@example.com",
      subject,
      text: "Ahoj",
      html: "<p>Ahoj</p>",
    });
  }
  return async (path) => (await fetch(mailbox.webUrl + path)).text();
}

it("says so while there is no mail", async () => {
  const open = await mailboxWith();

  expect(await open("/")).toContain("No mail yet");
});

it("opens on the newest mail", async () => {
  const open = await mailboxWith("První", "Druhý");

  expect(await open("/")).toContain("<h2>Druhý</h2>");
});

it("opens an older mail at its own address", async () => {
  const open = await mailboxWith("První", "Druhý");

  expect(await open("/mails/1")).toContain("<h2>První</h2>");
});

it("shows markup in a subject as text", async () => {
  const open = await mailboxWith("<b>Anna</b>");

  expect(await open("/")).toContain("<h2>&lt;b&gt;Anna&lt;/b&gt;</h2>");
});
