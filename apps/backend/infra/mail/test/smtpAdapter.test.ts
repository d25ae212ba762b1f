import { once } from "node:events";
import { createServer } from "node:net";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { expect, it, onTestFinished, vi } from "vitest";

import { inTurn, listenForTest } from "../../test/localServer";
import { makeSmtpMailer } from "../smtpAdapter";

const MAIL = {
  to: "jana@example.com",
  subject: "Kód pro změnu hesla",
  text: "Příliš žluťoučký kůň",
  html: "<p>Příliš žluťoučký kůň</p>",
};

async function mailerFor(server, login = "") {
  return makeSmtpMailer({
    url: `smtp://${login}${await listenForTest(server)}`,
    from: "Ledňáček <posta@example.org>",
  });
}

async function startSmtp(options = {}, login = "") {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    authOptional: true,
    async onData(stream, { envelope, user }, done) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      received.push({ ...(await simpleParser(stream)), recipients, user });
      done();
    },
    ...options,
  });
  return { received, mailer: await mailerFor(smtp.server, login) };
}

function refusal(responseCode, message) {
  return Object.assign(new Error(message), { responseCode });
}

it("delivers the Czech subject, text and HTML intact", async () => {
  const { mailer, received } = await startSmtp();

  await mailer.send(MAIL);

  expect(received).toMatchObject([
    {
      recipients: ["jana@example.com"],
      from: { value: [{ name: "Ledňáček", address: "posta@example.org" }] },
      subject: "Kód pro změnu hesla",
      text: "Příliš žluťoučký kůň",
      html: "<p>Příliš žluťoučký kůň</p>",
    },
  ]);
});

it("signs in with the name and password in the address", async () => {
  const onAuth = ({ username, password }, _session, done) =>
    done(null, { user: { username, password } });
  const { mailer, received } = await startSmtp({ onAuth }, "klub:p%40ss@");

  await mailer.send(MAIL);

  expect(received[0].user).toEqual({ username: "klub", password: "p@ss" });
});

it("keeps a line break in the subject from becoming a header", async () => {
  const { mailer, received } = await startSmtp();

  await mailer.send({ ...MAIL, subject: "Anna\r\nBcc: cizi@example.com" });

  expect(received).toMatchObject([
    { subject: "Anna Bcc: cizi@example.com", recipients: ["jana@example.com"] },
  ]);
});

it("does not read a comma in the address as a second recipient", async () => {
  const { mailer, received } = await startSmtp();

  const sending = mailer.send({ ...MAIL, to: "a@example.com,b@example.com" });

  await expect(sending).rejects.toThrow("EENVELOPE");
  expect(received).toEqual([]);
});

it("reports a refusal by its codes, without the address", async () => {
  const { mailer } = await startSmtp({
    onRcptTo: ({ address }, _session, done) =>
      done(refusal(550, `No mailbox ${address}`)),
  });

  const error = await mailer.send(MAIL).catch((failure) => failure);

  expect(error.message).toBe(
    "The SMTP server did not take the mail: EENVELOPE, 550",
  );
  expect(Object.getOwnPropertyNames(error)).toEqual(["stack", "message"]);
});

it("delivers once the server is back", async () => {
  const greeting = inTurn(refusal(421, "Restarting"), undefined);
  const { mailer, received } = await startSmtp({
    onConnect: (_session, done) => done(greeting()),
  });
  await expect(mailer.send(MAIL)).rejects.toThrow("421");

  await mailer.send(MAIL);

  expect(received).toHaveLength(1);
});

it("gives up on a server that never greets", async () => {
  const silent = createServer();
  const mailer = await mailerFor(silent);
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  onTestFinished(() => {
    vi.useRealTimers();
  });

  const sending = mailer.send(MAIL).catch((failure) => failure.message);
  await once(silent, "connection");
  vi.advanceTimersByTime(30_000);

  expect(await sending).toBe(
    "The SMTP server did not take the mail: ETIMEDOUT, no reply",
  );
});
