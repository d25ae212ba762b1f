import { profileChangesSchema } from "@lednacek/types/user";
import { Hono } from "hono";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { validate } from "../../middleware/validate";
import { makeAccountUsecase } from "./accountUsecase";
import { makeDeletionUsecase } from "./deletionUsecase";

export function makeAccountRoute(
  dependencies: Dependencies,
): Hono<SignedInContext> {
  const account = makeAccountUsecase(dependencies);
  const deletion = makeDeletionUsecase(dependencies);

  return new Hono<SignedInContext>()
    .get("/me", async (context) =>
      context.json(await account.read(context.var.caller)),
    )
    .patch("/me", validate("json", profileChangesSchema), async (context) =>
      context.json(
        await account.change(context.var.caller, context.req.valid("json")),
      ),
    )
    .get("/me/owned-activities", async (context) =>
      context.json({
        activities: await deletion.listOwned(context.var.caller.id),
      }),
    )
    .delete("/me", async (context) => {
      await deletion.deleteAccount(context.var.caller.id);
      return context.body(null, 204);
    });
}
