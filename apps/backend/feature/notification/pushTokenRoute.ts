import { pushTokenSchema } from "@lednacek/types/notification";
import { Hono } from "hono";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { validate } from "../../middleware/validate";
import { makePushTokenRepository } from "./pushTokenRepository";

export function makePushTokenRoute({
  database,
}: Dependencies): Hono<SignedInContext> {
  const pushTokens = makePushTokenRepository(database);

  return new Hono<SignedInContext>().put(
    "/me/push-token",
    validate("json", pushTokenSchema),
    async (context) => {
      await pushTokens.register(context.var.caller, context.req.valid("json"));
      return context.body(null, 204);
    },
  );
}
