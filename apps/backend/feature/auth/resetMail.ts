import { t } from "@lednacek/i18n";

import type { Mail } from "../../infra/mail/mailer";
import { renderMail } from "../../mail/renderMail";

export function resetMail(to: string, code: string): Mail {
  return renderMail(to, {
    subject: t("account:resetMail.subject"),
    paragraphs: [t("account:resetMail.body")],
    code: `${code.slice(0, 4)} ${code.slice(4)}`,
    note: t("account:resetMail.note"),
  });
}
