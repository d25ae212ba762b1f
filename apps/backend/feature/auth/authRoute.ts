import {
  googleSignInSchema,
  registrationSchema,
  signInSchema,
} from "@lednacek/types/auth";
import { Hono } from "hono";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { validate } from "../../middleware/validate";
import { networkOf } from "../../rateLimit/networkOf";
import { makeGoogleUsecase } from "./googleUsecase";
import { makePasswordUsecase } from "./passwordUsecase";
import { makeRegistrationUsecase } from "./registrationUsecase";
import { makeSignInUsecase } from "./signInUsecase";

export function makeAuthRoute(dependencies: Dependencies): Hono {
  const { settings } = dependencies;
  const registration = makeRegistrationUsecase(dependencies);
  const password = makePasswordUsecase(dependencies);
  const google = makeGoogleUsecase(dependencies);

  return new Hono()
    .post(
      "/auth/register",
      validate("json", registrationSchema),
      async (context) => {
        const request = context.req.valid("json");
        const network = networkOf(context, settings);
        return context.json(await registration.register(request, network), 201);
      },
    )
    .post("/auth/login", validate("json", signInSchema), async (context) => {
      const request = context.req.valid("json");
      const network = networkOf(context, settings);
      return context.json(await password.signIn(request, network));
    })
    .post(
      "/auth/google",
      validate("json", googleSignInSchema),
      async (context) => {
        const request = context.req.valid("json");
        const network = networkOf(context, settings);
        return context.json(await google.signIn(request, network));
      },
    );
}

export function makeSignOutRoute(
  dependencies: Dependencies,
): Hono<SignedInContext> {
  const signIns = makeSignInUsecase(dependencies);

  return new Hono<SignedInContext>().post("/auth/logout", async (context) => {
    await signIns.end(context.var.caller);
    return context.body(null, 204);
  });
}
