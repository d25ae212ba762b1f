import { addMinutes } from "@lednacek/domain/pragueTime";
import { t } from "@lednacek/i18n";

import type { Dependencies } from "../../dependencies";
import { mailJob } from "../../infra/jobs/mailJob";
import { renderMail } from "../../mail/renderMail";
import { makeMailedLinkRepository } from "./mailedLinkRepository";
import { makeMailLimit } from "./mailLimit";
import { makeUserRepository } from "./userRepository";

const LINK_LIFETIME_MIN = 60;

export function makeDeletionLinkUsecase({
  database,
  clock,
  settings,
}: Dependencies) {
  const mailLimit = makeMailLimit(database, "deletion");

  return {
    async send(email: string, network: string): Promise<void> {
      await mailLimit.spend(email, network);
      await database.transaction(async (transaction) => {
        const users = makeUserRepository(transaction);
        const user = await users.lockAndFindByEmail(email);
        if (!user) return;

        const links = makeMailedLinkRepository(transaction);
        const expiresAt = addMinutes(clock(), LINK_LIFETIME_MIN);
        const token = await links.issue(user.id, "deletion", expiresAt);
        const mail = renderMail(email, {
          subject: t("account:deletionMail.subject"),
          paragraphs: [t("account:deletionMail.body")],
          button: {
            label: t("account:deletionMail.button"),
            url: `${settings.publicUrl}/delete-account/${token}`,
          },
          note: t("account:deletionMail.note"),
        });
        await mailJob.enqueue(transaction, mail, { aboutUserId: user.id });
      });
    },

    find: (token: string) =>
      makeMailedLinkRepository(database).find(token, "deletion", clock()),
  };
}
