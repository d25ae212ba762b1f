import { randomInt } from "node:crypto";

import { addMinutes } from "@lednacek/domain/pragueTime";
import { t } from "@lednacek/i18n";
import {
  type PasswordReset,
  RESET_CODE_LENGTH,
  type SignedIn,
} from "@lednacek/types/auth";
import * as argon2id from "@node-rs/argon2";

import type { Dependencies } from "../../dependencies";
import type { Database } from "../../infra/database/database";
import { mailJob } from "../../infra/jobs/mailJob";
import { makeRateLimit } from "../../rateLimit/rateLimit";
import { invalid } from "../../refusal";
import { hashToken } from "../../secretToken";
import { makeMailLimit } from "../account/mailLimit";
import { makeUserRepository } from "../account/userRepository";
import { makeResetCodeRepository } from "./resetCodeRepository";
import { resetMail } from "./resetMail";
import { makeSignInRepository } from "./signInRepository";
import { beginSignIn } from "./signInUsecase";

const CODE_LIFETIME_MIN = 60;
const TRIES_PER_CODE = 5;

function randomCode(): string {
  return String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(
    RESET_CODE_LENGTH,
    "0",
  );
}

async function resetIfCodeMatches(
  transaction: Database,
  { email, code, password }: PasswordReset,
  now: Date,
): Promise<SignedIn | undefined> {
  const users = makeUserRepository(transaction);
  const codes = makeResetCodeRepository(transaction);
  const user = await users.lockAndFindByEmail(email);
  if (!user) return undefined;
  if ((await codes.spendTry(user.id, now)) !== hashToken(code))
    return undefined;

  await codes.remove(user.id);
  await users.update(user.id, { passwordHash: await argon2id.hash(password) });
  await makeSignInRepository(transaction).removeAllOf(user.id);
  return beginSignIn(transaction, user, now);
}

export function makeResetUsecase({ database, clock }: Dependencies) {
  const mailLimit = makeMailLimit(database, "reset");
  const tryLimit = makeRateLimit(database, {
    name: "resetTry",
    times: 500,
    perMinutes: 60,
  });

  return {
    async sendCode(email: string, network: string): Promise<void> {
      await mailLimit.spend(email, network);
      await database.transaction(async (transaction) => {
        const users = makeUserRepository(transaction);
        const user = await users.lockAndFindByEmail(email);
        if (!user) return;

        const code = randomCode();
        await makeResetCodeRepository(transaction).replace({
          userId: user.id,
          codeHash: hashToken(code),
          triesLeft: TRIES_PER_CODE,
          expiresAt: addMinutes(clock(), CODE_LIFETIME_MIN),
        });
        await mailJob.enqueue(transaction, resetMail(email, code), {
          aboutUserId: user.id,
        });
      });
    },

    async reset(request: PasswordReset, network: string): Promise<SignedIn> {
      await tryLimit.spend(network);
      const signedIn = await database.transaction((transaction) =>
        resetIfCodeMatches(transaction, request, clock()),
      );
      // Refused only after the commit, so that the try stays spent.
      if (!signedIn) throw invalid({ code: t("account:refusal.wrongCode") });
      return signedIn;
    },
  };
}
