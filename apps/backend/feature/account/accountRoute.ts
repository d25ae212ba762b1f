import { Hono } from "hono";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { makeAccountUsecase } from "./accountUsecase";

export function makeAccountRoute(
  dependencies: Dependencies,
): Hono<SignedInContext> {
  const account = makeAccountUsecase(dependencies);

  return new Hono<SignedInContext>().get("/me", async (context) =>
    context.json(await account.read(context.var.caller)),
  );
}
