import { joinSchema } from "@lednacek/types/membership";
import { Hono } from "hono";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { validate } from "../../middleware/validate";
import { activityPath } from "../activity/activityPath";
import { makeJoiningUsecase } from "./joiningUsecase";
import { toMembership } from "./membershipView";
import { ownMembershipKey } from "./ownMembershipKey";

export function makeJoiningRoute(
  dependencies: Dependencies,
): Hono<SignedInContext> {
  const joining = makeJoiningUsecase(dependencies);

  return new Hono<SignedInContext>()
    .post(
      "/activities/:activityId/join",
      activityPath,
      validate("json", joinSchema),
      async (context) => {
        const key = ownMembershipKey(context);
        const { invitation } = context.req.valid("json");
        return context.json(toMembership(await joining.join(key, invitation)));
      },
    )
    .post("/activities/:activityId/leave", activityPath, async (context) => {
      const key = ownMembershipKey(context);
      return context.json(toMembership(await joining.leave(key)));
    });
}
