import { createServer } from "node:http";

import { getRequestListener } from "@hono/node-server";
import { Hono } from "hono";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

import { listenOnLoopback } from "../server/listenOnLoopback";
import { mailboxPage, type ReceivedMail } from "./mailboxPage";

function makeSmtpServer(mails: ReceivedMail[]) {
  return new SMTPServer({
    // The library's built-in certificate has expired.
    disabledCommands: ["STARTTLS", "AUTH"],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, done) {
      simpleParser(stream).then((parsed) => {
        mails.unshift({
          id: mails.length + 1,
          to: session.envelope.rcptTo.map(({ address }) => address).join(", "),
          subject: parsed.subject ?? "",
          text: parsed.text ?? "",
          html: parsed.html || "",
          receivedAt: new Date(),
        });
        done();
      }, done);
    },
  });
}

function makeWebServer(mails: ReceivedMail[]) {
  const app = new Hono()
    .get("/", (context) => context.html(mailboxPage(mails, mails[0])))
    .get("/mails/:id", (context) => {
      const id = Number(context.req.param("id"));
      const opened = mails.find((mail) => mail.id === id);
      if (!opened) return context.redirect("/");
      return context.html(mailboxPage(mails, opened));
    });
  return createServer(getRequestListener(app.fetch));
}

/** Takes every mail on loopback and shows it on a web page. Port 0 picks a free port. */
export async function startMailbox({
  smtpPort,
  webPort,
}: {
  smtpPort: number;
  webPort: number;
}) {
  const mails: ReceivedMail[] = [];
  const smtp = makeSmtpServer(mails);
  const web = makeWebServer(mails);
  // A sender that drops its connection must not end the process.
  smtp.on("error", (error) => console.warn(`Mailbox: ${error.message}`));

  return {
    smtpUrl: `smtp://${await listenOnLoopback(smtp.server, smtpPort)}`,
    webUrl: `http://${await listenOnLoopback(web, webPort)}`,
    async close(): Promise<void> {
      web.close().closeAllConnections();
      await new Promise<void>((resolve) => smtp.close(resolve));
    },
  };
}
