import { createTransport } from "nodemailer";
import { z } from "zod";

import type { Mailer } from "./mailer";

const TIMEOUT_MS = 30_000;

const failureSchema = z
  .object({ code: z.string(), responseCode: z.number().optional() })
  .catch({ code: "unknown" });

/** Keeps the codes alone: a server's refusal quotes the address, and job errors are logged. */
function withoutAddresses(error: unknown): Error {
  const { code, responseCode = "no reply" } = failureSchema.parse(error);
  return new Error(
    `The SMTP server did not take the mail: ${code}, ${responseCode}`,
  );
}

export function makeSmtpMailer({
  url,
  from,
}: {
  url: string;
  from: string;
}): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });

  return {
    async send({ to, subject, text, html }) {
      try {
        await transport.sendMail({
          from,
          // A bare string would be read as a list of recipients.
          to: { name: "", address: to },
          subject,
          text,
          html,
          headers: { "Auto-Submitted": "auto-generated" },
        });
      } catch (error) {
        throw withoutAddresses(error);
      }
    },
  };
}
