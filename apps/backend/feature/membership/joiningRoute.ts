import { invitationSchema } from "@lednacek/types/invitation";
import { Hono } from "hono";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { validate } from "../../middleware/validate";
import { activityPath } from "../activity/activityPath";
import { makeJoiningUsecase } from "./joiningUsecase";

export function makeJoiningRoute(
  dependencies: Dependencies,
): Hono<SignedInContext> {
  const joining = makeJoiningUsecase(dependencies);

  return new Hono<SignedInContext>()
    .post(
      "/activities/:activityId/join",
      activityPath,
      validate("json", invitationSchema),
      async (context) => {
        const { caller } = context.var;
        const { activityId } = context.req.valid("param");
        const { invitation } = context.req.valid("json");
        return context.json(
          await joining.join(caller.id, activityId, invitation),
        );
      },
    )
    .post("/activities/:activityId/leave", activityPath, async (context) => {
      const { caller } = context.var;
      const { activityId } = context.req.valid("param");
      return context.json(await joining.leave(caller.id, activityId));
    });
}
