import { GUARDIAN, registerChild } from "@lednacek/dev/testing/guardians";
import { SMTPServer } from "smtp-server";
import { expect, it } from "vitest";

import { makeSmtpMailer } from "../../../infra/mail/smtpAdapter";
import { listenForTest } from "../../../infra/test/localServer";
import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

async function smtpThatIsDown() {
  const smtp = { isDown: true, recipients: [] };
  const listener = new SMTPServer({
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    onConnect: (_session, done) => done(smtp.isDown ? new Error("Down") : null),
    onData(stream, { envelope }, done) {
      smtp.recipients.push(envelope.rcptTo[0].address);
      stream.on("end", done).resume();
    },
  });
  const url = `smtp://${await listenForTest(listener.server)}`;
  server.replace({
    mailer: makeSmtpMailer({ url, from: "posta@example.org" }),
  });
  return smtp;
}

it("registers a child while SMTP is down, and mails the guardian once it is back", async () => {
  const smtp = await smtpThatIsDown();
  await registerChild(server);
  await server.runJobs();
  expect(smtp.recipients).toEqual([]);

  smtp.isDown = false;
  await server.runWaitingJobs();

  expect(smtp.recipients).toEqual([GUARDIAN]);
});
