import type { Mail, Mailer } from "@lednacek/backend/infra/mail/mailer";

export function makeRecordingMailer(): Mailer & { sent: Mail[] } {
  const sent: Mail[] = [];

  return {
    sent,
    async send(mail) {
      sent.push(mail);
    },
  };
}
