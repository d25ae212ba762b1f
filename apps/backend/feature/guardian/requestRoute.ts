import { guardianContactSchema } from "@lednacek/types/user";
import { Hono } from "hono";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { validate } from "../../middleware/validate";
import { makeRequestUsecase } from "./requestUsecase";

export function makeRequestRoute(
  dependencies: Dependencies,
): Hono<SignedInContext> {
  const requests = makeRequestUsecase(dependencies);

  return new Hono<SignedInContext>()
    .post("/me/guardian/resend", async (context) =>
      context.json(await requests.resend(context.var.caller.id)),
    )
    .put(
      "/me/guardian",
      validate("json", guardianContactSchema),
      async (context) => {
        const { guardianContact } = context.req.valid("json");
        return context.json(
          await requests.resend(context.var.caller.id, guardianContact),
        );
      },
    );
}
