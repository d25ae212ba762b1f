import { t } from "@lednacek/i18n";
import type { SignedIn, SignInRequest } from "@lednacek/types/auth";
import * as argon2id from "@node-rs/argon2";

import type { Dependencies } from "../../dependencies";
import { invalid } from "../../refusal";
import { makeUserRepository } from "../account/userRepository";
import { makeGuessLimit } from "./guessLimit";
import { beginSignIn } from "./signInUsecase";

const wrongPassword = () =>
  invalid({ password: t("account:refusal.wrongPassword") });

export function makePasswordUsecase({ database, clock }: Dependencies) {
  const users = makeUserRepository(database);
  const guessLimit = makeGuessLimit(database);

  return {
    async signIn(
      { email, password }: SignInRequest,
      network: string,
    ): Promise<SignedIn> {
      await guessLimit.spend(email, network);
      const checked = await users.findByEmail(email);
      const matches =
        checked?.passwordHash &&
        (await argon2id.verify(checked.passwordHash, password));
      if (!matches) throw wrongPassword();
      await guessLimit.refund(email, network);

      return database.transaction(async (transaction) => {
        // A reset may have changed the password while it was being checked.
        const user = await makeUserRepository(transaction).lockAndFind(
          checked.id,
        );
        if (user?.passwordHash !== checked.passwordHash) throw wrongPassword();
        return beginSignIn(transaction, user, clock());
      });
    },
  };
}
