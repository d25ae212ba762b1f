import { seasonQuerySchema } from "@lednacek/types/session";
import { newSessionSchema } from "@lednacek/types/sessionChanges";
import { Hono } from "hono";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { validate } from "../../middleware/validate";
import { activityPath } from "../activity/activityPath";
import { makeOneOffUsecase } from "./oneOffUsecase";
import { makeReadSessionUsecase } from "./readSessionUsecase";

export function makeSeasonSessionsRoute(
  dependencies: Dependencies,
): Hono<SignedInContext> {
  const sessions = makeReadSessionUsecase(dependencies);
  const oneOffs = makeOneOffUsecase(dependencies);

  return new Hono<SignedInContext>()
    .get(
      "/activities/:activityId/sessions",
      activityPath,
      validate("query", seasonQuerySchema),
      async (context) => {
        const { activityId } = context.req.valid("param");
        const { seasonId } = context.req.valid("query");
        return context.json(
          await sessions.list(context.var.caller.id, activityId, seasonId),
        );
      },
    )
    .post(
      "/activities/:activityId/sessions",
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
