import { Hono } from "hono";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { makeHomeUsecase } from "./homeUsecase";

export function makeHomeRoute(
  dependencies: Dependencies,
): Hono<SignedInContext> {
  const home = makeHomeUsecase(dependencies);

  return new Hono<SignedInContext>().get("/home", async (context) =>
    context.json(await home.read(context.var.caller.id)),
  );
}
