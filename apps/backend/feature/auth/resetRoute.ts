import { mailRequestSchema, passwordResetSchema } from "@lednacek/types/auth";
import { Hono } from "hono";

import type { Dependencies } from "../../dependencies";
import { validate } from "../../middleware/validate";
import { networkOf } from "../../rateLimit/networkOf";
import { makeResetUsecase } from "./resetUsecase";

export function makeResetRoute(dependencies: Dependencies): Hono {
  const { settings } = dependencies;
  const resets = makeResetUsecase(dependencies);

  return new Hono()
    .post(
      "/auth/reset",
      validate("json", mailRequestSchema),
      async (context) => {
        const { email } = context.req.valid("json");
        await resets.sendCode(email, networkOf(context, settings));
        return context.body(null, 204);
      },
    )
    .post(
      "/auth/reset/confirm",
      validate("json", passwordResetSchema),
      async (context) => {
        const request = context.req.valid("json");
        const network = networkOf(context, settings);
        return context.json(await resets.reset(request, network));
      },
    );
}
