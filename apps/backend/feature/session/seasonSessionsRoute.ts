import { idSchema } from "@lednacek/types/fields";
import { newSessionSchema } from "@lednacek/types/sessionChanges";
import { Hono } from "hono";
import { z } from "zod";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { validate } from "../../middleware/validate";
import { activityPath } from "../activity/activityPath";
import { makeOneOffUsecase } from "./oneOffUsecase";
import { makeReadSessionUsecase } from "./readSessionUsecase";

const PATH = "/activities/:activityId/sessions";

const seasonQuery = validate(
  "query",
  z.object({ seasonId: idSchema.optional() }),
);

export function makeSeasonSessionsRoute(
  dependencies: Dependencies,
): Hono<SignedInContext> {
  const sessions = makeReadSessionUsecase(dependencies);
  const oneOffs = makeOneOffUsecase(dependencies);

  return new Hono<SignedInContext>()
    .get(PATH, activityPath, seasonQuery, async (context) => {
      const { activityId } = context.req.valid("param");
      const { seasonId } = context.req.valid("query");
      return context.json(
        await sessions.list(context.var.caller.id, activityId, seasonId),
      );
    })
    .post(
      PATH,
      activityPath,
      validate("json", newSessionSchema),
      async (context) => {
        const { activityId } = context.req.valid("param");
        const session = await oneOffs.add(
          context.var.caller.id,
          activityId,
          context.req.valid("json"),
        );
        return context.json(session, 201);
      },
    );
}
