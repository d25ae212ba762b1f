import { independentFrom } from "@lednacek/domain/age";
import { addMinutes, pragueInstant } from "@lednacek/domain/pragueTime";
import { t } from "@lednacek/i18n";

import type { Dependencies } from "../../dependencies";
import type { Database } from "../../infra/database/database";
import { mailJob } from "../../infra/jobs/mailJob";
import { renderMail } from "../../mail/renderMail";
import { makeMailedLinkRepository } from "../account/mailedLinkRepository";
import type { UserRow } from "../account/userRepository";

const APPROVAL_LIFETIME_MIN = 7 * 24 * 60;

type GuardianLink = {
  purpose: "approval" | "withdrawal";
  expiresAt: Date;
  publicUrl: string;
};

async function mailLink(
  transaction: Database,
  child: UserRow,
  { purpose, expiresAt, publicUrl }: GuardianLink,
): Promise<void> {
  if (!child.guardianContact) throw new Error("A child has no guardian");
  const links = makeMailedLinkRepository(transaction);
  const token = await links.issue(child.id, purpose, expiresAt);
  const mail = renderMail(child.guardianContact, {
    subject: t(`guardian:${purpose}Mail.subject`),
    paragraphs: [
      t(`guardian:${purpose}Mail.who`, {
        name: child.displayName,
        email: child.email,
      }),
      t(`guardian:${purpose}Mail.what`),
    ],
    button: {
      label: t(`guardian:${purpose}Mail.button`),
      url: `${publicUrl}/guardian/${purpose}/${token}`,
    },
    note: t(`guardian:${purpose}Mail.note`),
  });
  await mailJob.enqueue(transaction, mail, { aboutUserId: child.id });
}

export function askGuardian(
  transaction: Database,
  child: UserRow,
  { clock, settings }: Dependencies,
): Promise<void> {
  return mailLink(transaction, child, {
    purpose: "approval",
    expiresAt: addMinutes(clock(), APPROVAL_LIFETIME_MIN),
    publicUrl: settings.publicUrl,
  });
}

export function offerWithdrawal(
  transaction: Database,
  child: UserRow,
  { settings }: Dependencies,
): Promise<void> {
  return mailLink(transaction, child, {
    purpose: "withdrawal",
    expiresAt: pragueInstant(independentFrom(child.birthDate), "00:00"),
    publicUrl: settings.publicUrl,
  });
}
