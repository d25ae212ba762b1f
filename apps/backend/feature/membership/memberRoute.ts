import { idSchema } from "@lednacek/types/fields";
import { roleChangeSchema, transferSchema } from "@lednacek/types/membership";
import { Hono } from "hono";
import { z } from "zod";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { validate } from "../../middleware/validate";
import { activityPath } from "../activity/activityPath";
import { makeManagingUsecase } from "./managingUsecase";
import { toMembership } from "./membershipView";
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
      const { activityId } = context.req.valid("param");
      return context.json(await roster.list(activityId, context.var.caller.id));
    })
    .post(
      "/activities/:activityId/members/:userId/approve",
      memberPath,
      async (context) => {
        const approved = await managing.decide(
          context.var.caller.id,
          context.req.valid("param"),
          "approved",
        );
        return context.json(toMembership(approved));
      },
    )
    .post(
      "/activities/:activityId/members/:userId/reject",
      memberPath,
      async (context) => {
        const rejected = await managing.decide(
          context.var.caller.id,
          context.req.valid("param"),
          "rejected",
        );
        return context.json(toMembership(rejected));
      },
    )
    .put(
      "/activities/:activityId/members/:userId/role",
      memberPath,
      validate("json", roleChangeSchema),
      async (context) => {
        const changed = await managing.changeRole(
          context.var.caller.id,
          context.req.valid("param"),
          context.req.valid("json"),
        );
        return context.json(toMembership(changed));
      },
    )
    .delete(
      "/activities/:activityId/members/:userId",
      memberPath,
      async (context) => {
        const removed = await managing.remove(
          context.var.caller.id,
          context.req.valid("param"),
        );
        return context.json(toMembership(removed));
      },
    )
    .post(
      "/activities/:activityId/transfer",
      activityPath,
      validate("json", transferSchema),
      async (context) => {
        const key = {
          ...context.req.valid("param"),
          ...context.req.valid("json"),
        };
        const owner = await managing.transferOwnership(
          context.var.caller.id,
          key,
        );
        return context.json(toMembership(owner));
      },
    );
}
