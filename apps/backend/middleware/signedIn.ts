import { t } from "@lednacek/i18n";
import type { MiddlewareHandler } from "hono";

import type { Dependencies } from "../dependencies";
import { type Caller, makeSignInUsecase } from "../feature/auth/signInUsecase";
import { forbidden, Refusal } from "../refusal";

/** What a route behind `requireSignIn` finds in `context.var`. */
export type SignedInContext = { Variables: { caller: Caller } };

export function requireSignIn(
  dependencies: Dependencies,
): MiddlewareHandler<SignedInContext> {
  const signIns = makeSignInUsecase(dependencies);
  return async (context, next) => {
    const token = context.req
      .header("Authorization")
      ?.match(/^Bearer (.+)$/i)?.[1];
    const caller = token && (await signIns.identify(token));
    if (!caller)
      throw new Refusal(401, {
        code: "signedOut",
        message: t("server:signedOut"),
      });
    context.set("caller", caller);
    await next();
  };
}

export const requireActiveAccount: MiddlewareHandler<SignedInContext> = (
  context,
  next,
) => {
  const { status } = context.var.caller;
  if (status !== "active") throw forbidden(status, t(`server:${status}`));
  return next();
};
