import { needsGuardian } from "@lednacek/domain/age";
import { toPragueDate } from "@lednacek/domain/pragueTime";
import { t } from "@lednacek/i18n";
import type {
  Registration,
  SignedIn,
  SignInRequest,
} from "@lednacek/types/auth";
import * as argon2id from "@node-rs/argon2";

import type { Dependencies } from "../../dependencies";
import { invalid } from "../../refusal";
import { makeUserRepository, type UserRow } from "../account/userRepository";
import { toUser } from "../account/userView";
import { makeSignInUsecase } from "./signInUsecase";

export function makeAuthUsecase(dependencies: Dependencies) {
  const { database, clock } = dependencies;
  const users = makeUserRepository(database);
  const signIns = makeSignInUsecase(dependencies);

  async function signInAs(user: UserRow): Promise<SignedIn> {
    return { token: await signIns.begin(user.id), user: toUser(user, clock()) };
  }

  return {
    async register({ password, ...profile }: Registration): Promise<SignedIn> {
      const isChild = needsGuardian(profile.birthDate, toPragueDate(clock()));
      const user = await users.insertUnlessTaken({
        ...profile,
        authProvider: "email",
        passwordHash: await argon2id.hash(password),
        status: isChild ? "pendingGuardian" : "active",
        createdAt: clock(),
      });
      if (!user) throw invalid({ email: t("account:emailTaken") });
      return signInAs(user);
    },

    async signIn({ email, password }: SignInRequest): Promise<SignedIn> {
      const user = await users.findByEmail(email);
      const matches =
        user?.passwordHash &&
        (await argon2id.verify(user.passwordHash, password));
      if (!matches) throw invalid({ password: t("account:wrongPassword") });
      return signInAs(user);
    },
  };
}
