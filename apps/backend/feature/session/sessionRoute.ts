import {
  cancellationSchema,
  waterReadingSchema,
} from "@lednacek/types/sessionChanges";
import { Hono } from "hono";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { validate } from "../../middleware/validate";
import { makeEditSessionUsecase } from "./editSessionUsecase";
import { makeOneOffUsecase } from "./oneOffUsecase";
import { makeReadSessionUsecase } from "./readSessionUsecase";
import { sessionPath } from "./sessionPath";

export function makeSessionRoute(
  dependencies: Dependencies,
): Hono<SignedInContext> {
  const sessions = makeReadSessionUsecase(dependencies);
  const oneOffs = makeOneOffUsecase(dependencies);
  const edits = makeEditSessionUsecase(dependencies);

  return new Hono<SignedInContext>()
    .get("/sessions/:sessionId", sessionPath, async (context) => {
      const session = context.req.valid("param");
      return context.json(await sessions.read(context.var.caller.id, session));
    })
    .delete("/sessions/:sessionId", sessionPath, async (context) => {
      const session = context.req.valid("param");
      await oneOffs.remove(context.var.caller.id, session);
      return context.body(null, 204);
    })
    .put(
      "/sessions/:sessionId/cancellation",
      sessionPath,
      validate("json", cancellationSchema),
      async (context) => {
        const session = context.req.valid("param");
        const { reason } = context.req.valid("json");
        await edits.setCancelReason(context.var.caller.id, session, reason);
        return context.body(null, 204);
      },
    )
    .delete(
      "/sessions/:sessionId/cancellation",
      sessionPath,
      async (context) => {
        const session = context.req.valid("param");
        await edits.setCancelReason(context.var.caller.id, session, null);
        return context.body(null, 204);
      },
    )
    .put(
      "/sessions/:sessionId/water",
      sessionPath,
      validate("json", waterReadingSchema),
      async (context) => {
        const session = context.req.valid("param");
        const { waterC } = context.req.valid("json");
        await edits.setWaterTemperature(context.var.caller.id, session, waterC);
        return context.body(null, 204);
      },
    );
}
