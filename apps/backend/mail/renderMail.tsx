import { t } from "@lednacek/i18n";

import type { Mail } from "../infra/mail/mailer";
import { type MailContent, MailLayout } from "./MailLayout";

function plainText({ paragraphs, code, button, note }: MailContent): string {
  const link = button && `${button.label}:\n${button.url}`;
  const signature = `${t("appName")}\n${t("tagline")}`;
  return [...paragraphs, code, link, note, signature]
    .filter(Boolean)
    .join("\n\n");
}

/** A mail in the app's look, as text and as HTML, ready for `mailJob`. */
export function renderMail(to: string, content: MailContent): Mail {
  return {
    to,
    subject: content.subject,
    text: plainText(content),
    html: `<!doctype html>${<MailLayout {...content} />}`,
  };
}
