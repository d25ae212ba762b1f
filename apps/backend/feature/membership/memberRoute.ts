import { idSchema } from "@lednacek/types/fields";
import { roleChangeSchema, transferSchema } from "@lednacek/types/membership";
import { Hono } from "hono";
import { z } from "zod";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { validate } from "../../middleware/validate";
import { activityPath } from "../activity/activityPath";
import { makeManagingUsecase } from "./managingUsecase";
import { makeRosterUsecase } from "./rosterUsecase";

const memberPath = validate(
  "param",
  z.object({ activityId: idSchema, userId: idSchema }),
);

export function makeMemberRoute(
  dependencies: Dependencies,
): Hono<SignedInContext> {
  const roster = makeRosterUsecase(dependencies);
  const managing = makeManagingUsecase(dependencies);

  return new Hono<SignedInContext>()
    .get("/activities/:activityId/members", activityPath, async (context) => {
      const { caller } = context.var;
      const { activityId } = context.req.valid("param");
      return context.json(await roster.list(caller.id, activityId));
    })
    .post(
      "/activities/:activityId/members/:userId/approve",
      memberPath,
      async (context) => {
        const { caller } = context.var;
        const member = context.req.valid("param");
        return context.json(
          await managing.decide(caller.id, member, "approved"),
        );
      },
    )
    .post(
      "/activities/:activityId/members/:userId/reject",
      memberPath,
      async (context) => {
        const { caller } = context.var;
        const member = context.req.valid("param");
        return context.json(
          await managing.decide(caller.id, member, "rejected"),
        );
      },
    )
    .put(
      "/activities/:activityId/members/:userId/role",
      memberPath,
      validate("json", roleChangeSchema),
      async (context) => {
        const { caller } = context.var;
        const member = context.req.valid("param");
        const change = context.req.valid("json");
        return context.json(await managing.setRole(caller.id, member, change));
      },
    )
    .delete(
      "/activities/:activityId/members/:userId",
      memberPath,
      async (context) => {
        const { caller } = context.var;
        const member = context.req.valid("param");
        return context.json(await managing.remove(caller.id, member));
      },
    )
    .post(
      "/activities/:activityId/transfer",
      activityPath,
      validate("json", transferSchema),
      async (context) => {
        const { caller } = context.var;
        const { activityId } = context.req.valid("param");
        const { userId } = context.req.valid("json");
        return context.json(
          await managing.transferOwnership(caller.id, { activityId, userId }),
        );
      },
    );
}
