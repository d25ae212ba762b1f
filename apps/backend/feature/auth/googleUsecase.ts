import { t } from "@lednacek/i18n";
import type {
  GoogleNewcomer,
  GoogleSignInRequest,
  SignedIn,
} from "@lednacek/types/auth";

import type { Dependencies } from "../../dependencies";
import { notPossible, Refusal } from "../../refusal";
import { makeUserRepository } from "../account/userRepository";
import { makeRegistrationUsecase } from "./registrationUsecase";
import { beginSignIn } from "./signInUsecase";

export function makeGoogleUsecase(dependencies: Dependencies) {
  const { database, clock, googleVerifier } = dependencies;
  const users = makeUserRepository(database);
  const registration = makeRegistrationUsecase(dependencies);

  // Never 401, which tells a phone that its own sign-in has ended.
  async function identify(idToken: string) {
    const verification = await googleVerifier.verify(idToken);
    if (verification.outcome === "refused")
      throw notPossible("googleRefused", t("account:refusal.googleRefused"));
    if (verification.outcome === "unavailable")
      throw new Refusal(503, {
        code: "googleUnavailable",
        message: t("account:refusal.googleUnavailable"),
      });
    return { ...verification, email: verification.email.toLowerCase() };
  }

  return {
    async signIn(
      request: GoogleSignInRequest,
      network: string,
    ): Promise<SignedIn | GoogleNewcomer> {
      const { subject, email, name = "" } = await identify(request.idToken);
      const user = await users.findByGoogleSubject(subject);
      if (user) return beginSignIn(database, user, clock());

      // Nobody has proved that the other account's address is theirs, so the two are never joined.
      if (await users.findByEmail(email))
        throw notPossible("usePassword", t("account:refusal.usePassword"));

      const { displayName, birthDate, guardianContact } = request;
      if (!displayName || !birthDate)
        return { needsProfile: true, displayName: name };
      return registration.register(
        {
          displayName,
          birthDate,
          guardianContact,
          email,
          googleSubject: subject,
        },
        network,
      );
    },
  };
}
