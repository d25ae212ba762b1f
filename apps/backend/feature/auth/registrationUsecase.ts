import { toPragueDate } from "@lednacek/domain/pragueTime";
import { t } from "@lednacek/i18n";
import type { Newcomer, SignedIn } from "@lednacek/types/auth";
import * as argon2id from "@node-rs/argon2";

import type { Dependencies } from "../../dependencies";
import { makeRateLimit } from "../../rateLimit/rateLimit";
import { invalid } from "../../refusal";
import { makeUserRepository } from "../account/userRepository";
import { askGuardian } from "../guardian/guardianMails";
import { passAgeGate } from "./ageGate";
import { beginSignIn } from "./signInUsecase";

type Applicant = Newcomer & {
  email: string;
  password?: string;
  googleSubject?: string;
};

export function makeRegistrationUsecase(dependencies: Dependencies) {
  const { database, clock } = dependencies;
  // A whole club registers on one Wi-Fi.
  const registrationLimit = makeRateLimit(database, {
    name: "register",
    times: 300,
    perMinutes: 60,
  });

  return {
    async register(
      { password, ...applicant }: Applicant,
      network: string,
    ): Promise<SignedIn> {
      const now = clock();
      const standing = passAgeGate(applicant, toPragueDate(now));
      await registrationLimit.spend(network);
      const passwordHash = password && (await argon2id.hash(password));

      return database.transaction(async (transaction) => {
        const user = await makeUserRepository(transaction).insertUnlessTaken({
          ...applicant,
          ...standing,
          authProvider: applicant.googleSubject ? "google" : "email",
          passwordHash,
          createdAt: now,
        });
        if (!user) throw invalid({ email: t("account:refusal.emailTaken") });
        if (user.status === "pendingGuardian")
          await askGuardian(transaction, user, dependencies);
        return beginSignIn(transaction, user, now);
      });
    },
  };
}
