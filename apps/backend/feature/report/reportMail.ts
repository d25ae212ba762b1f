import { t } from "@lednacek/i18n";

import type { Mail } from "../../infra/mail/mailer";
import { renderMail } from "../../mail/renderMail";
import type { ReportRow } from "./reportRepository";

/** What was reported, as it read then: its author may change it before the operator looks. */
export type Evidence = {
  activityName: string;
  text: string;
  authorId: string | null;
};

export function reportMail(
  to: string,
  report: ReportRow,
  evidence: Evidence,
): Mail {
  const paragraphs = [
    t("report:mail.reason", {
      reason: t(`report:reason.${report.reason}.label`),
    }),
    report.details && t("report:mail.details", { details: report.details }),
    t("report:mail.activity", { name: evidence.activityName }),
    t("report:mail.content", { text: evidence.text }),
    evidence.authorId &&
      t(`report:mail.block.${report.subject}`, { id: evidence.authorId }),
    t("report:mail.hideActivity", { id: report.activityId }),
  ];
  return renderMail(to, {
    subject: t(`report:mail.subject.${report.subject}`),
    paragraphs: paragraphs.flatMap((paragraph) => paragraph || []),
    note: t("report:mail.note", { id: report.id }),
  });
}
