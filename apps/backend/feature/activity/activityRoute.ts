import { activitySchema } from "@lednacek/types/activity";
import { seasonSchema } from "@lednacek/types/season";
import { Hono } from "hono";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { validate } from "../../middleware/validate";
import { activityPath } from "./activityPath";
import { makeActivityUsecase } from "./activityUsecase";
import { makeDetailUsecase } from "./detailUsecase";

/** Every call gives the activity as it stands afterwards. */
export function makeActivityRoute(
  dependencies: Dependencies,
): Hono<SignedInContext> {
  const activities = makeActivityUsecase(dependencies);
  const details = makeDetailUsecase(dependencies);
  const activityBody = validate("json", activitySchema);
  const seasonBody = validate("json", seasonSchema);

  return new Hono<SignedInContext>()
    .basePath("/activities")
    .post("/", activityBody, async (context) => {
      const { caller } = context.var;
      const id = await activities.create(caller, context.req.valid("json"));
      return context.json(await details.read(caller, id), 201);
    })
    .get("/:activityId", activityPath, async (context) => {
      const { caller } = context.var;
      const { activityId } = context.req.valid("param");
      const invitation = context.req.query("invitation");
      return context.json(await details.read(caller, activityId, invitation));
    })
    .put("/:activityId", activityPath, activityBody, async (context) => {
      const { caller } = context.var;
      const { activityId } = context.req.valid("param");
      await activities.edit(caller, activityId, context.req.valid("json"));
      return context.json(await details.read(caller, activityId));
    })
    .delete("/:activityId", activityPath, async (context) => {
      const { caller } = context.var;
      const { activityId } = context.req.valid("param");
      await activities.archive(caller, activityId);
      return context.json(await details.read(caller, activityId));
    })
    .post("/:activityId/restore", activityPath, async (context) => {
      const { caller } = context.var;
      const { activityId } = context.req.valid("param");
      await activities.restore(caller, activityId);
      return context.json(await details.read(caller, activityId));
    })
    .post("/:activityId/seasons", activityPath, seasonBody, async (context) => {
      const { caller } = context.var;
      const { activityId } = context.req.valid("param");
      const season = context.req.valid("json");
      await activities.startSeason(caller, activityId, season);
      return context.json(await details.read(caller, activityId), 201);
    });
}
