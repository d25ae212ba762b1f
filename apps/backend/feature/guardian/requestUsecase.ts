import { t } from "@lednacek/i18n";
import type { User } from "@lednacek/types/user";

import type { Dependencies } from "../../dependencies";
import { makeRateLimit } from "../../rateLimit/rateLimit";
import { invalid, notPossible } from "../../refusal";
import { makeUserRepository, type UserRow } from "../account/userRepository";
import { toUser } from "../account/userView";
import { askGuardian } from "./guardianMails";
import { requireOtherMailbox } from "./guardianRules";

function requireCorrectable(child: UserRow, guardianContact: string): void {
  if (child.guardianFixed && guardianContact !== child.guardianContact)
    throw invalid({ guardianContact: t("guardian:refusal.contactFixed") });
  requireOtherMailbox(guardianContact, child.email);
}

export function makeRequestUsecase(dependencies: Dependencies) {
  const { database, clock } = dependencies;
  const requestLimit = makeRateLimit(database, {
    name: "guardianRequest",
    times: 5,
    perMinutes: 60,
  });

  return {
    /** Asks the guardian again, at a corrected address if one is given. */
    async resend(userId: string, correction?: string): Promise<User> {
      await requestLimit.spend(userId);
      return database.transaction(async (transaction) => {
        const users = makeUserRepository(transaction);
        const child = await users.lockAndFind(userId);
        if (!child || toUser(child, clock()).status !== "pendingGuardian")
          throw notPossible("notWaiting", t("guardian:refusal.notWaiting"));
        if (correction) requireCorrectable(child, correction);

        const changes = {
          guardianContact: correction ?? child.guardianContact,
          guardianRefusal: null,
        };
        const asking = { ...child, ...changes };
        await users.update(child.id, changes);
        await askGuardian(transaction, asking, dependencies);
        return toUser(asking, clock());
      });
    },
  };
}
