import { activitySchema, newActivitySchema } from "@lednacek/types/activity";
import { seasonSchema } from "@lednacek/types/season";
import { Hono } from "hono";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { validate } from "../../middleware/validate";
import { activityPath, invitationQuery } from "./activityPath";
import { makeActivityUsecase } from "./activityUsecase";
import { makeDetailUsecase } from "./detailUsecase";

/** Every call gives the activity as it stands afterwards. */
export function makeActivityRoute(
  dependencies: Dependencies,
): Hono<SignedInContext> {
  const activities = makeActivityUsecase(dependencies);
  const details = makeDetailUsecase(dependencies);

  return new Hono<SignedInContext>()
    .post(
      "/activities",
      validate("json", newActivitySchema),
      async (context) => {
        const { caller } = context.var;
        const id = await activities.create(caller, context.req.valid("json"));
        return context.json(await details.read(caller.id, id), 201);
      },
    )
    .get(
      "/activities/:activityId",
      activityPath,
      invitationQuery,
      async (context) => {
        const { caller } = context.var;
        const { activityId } = context.req.valid("param");
        const { invitation } = context.req.valid("query");
        return context.json(
          await details.read(caller.id, activityId, invitation),
        );
      },
    )
    .put(
      "/activities/:activityId",
      activityPath,
      validate("json", activitySchema),
      async (context) => {
        const { caller } = context.var;
        const { activityId } = context.req.valid("param");
        await activities.edit(caller, activityId, context.req.valid("json"));
        return context.json(await details.read(caller.id, activityId));
      },
    )
    .delete("/activities/:activityId", activityPath, async (context) => {
      const { caller } = context.var;
      const { activityId } = context.req.valid("param");
      await activities.archive(caller.id, activityId);
      return context.json(await details.read(caller.id, activityId));
    })
    .post("/activities/:activityId/restore", activityPath, async (context) => {
      const { caller } = context.var;
      const { activityId } = context.req.valid("param");
      await activities.restore(caller.id, activityId);
      return context.json(await details.read(caller.id, activityId));
    })
    .post(
      "/activities/:activityId/seasons",
      activityPath,
      validate("json", seasonSchema),
      async (context) => {
        const { caller } = context.var;
        const { activityId } = context.req.valid("param");
        const season = context.req.valid("json");
        await activities.startSeason(caller.id, activityId, season);
        return context.json(await details.read(caller.id, activityId), 201);
      },
    );
}
