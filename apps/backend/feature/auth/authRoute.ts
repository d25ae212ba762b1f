import { registrationSchema, signInSchema } from "@lednacek/types/auth";
import { Hono } from "hono";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { validate } from "../../middleware/validate";
import { makeAuthUsecase } from "./authUsecase";
import { makeSignInUsecase } from "./signInUsecase";

export function makeAuthRoute(dependencies: Dependencies): Hono {
  const auth = makeAuthUsecase(dependencies);

  return new Hono()
    .post(
      "/auth/register",
      validate("json", registrationSchema),
      async (context) =>
        context.json(await auth.register(context.req.valid("json")), 201),
    )
    .post("/auth/login", validate("json", signInSchema), async (context) =>
      context.json(await auth.signIn(context.req.valid("json"))),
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
