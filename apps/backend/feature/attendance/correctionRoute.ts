import { Hono } from "hono";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { sessionMemberPath } from "../session/sessionPath";
import { makeCorrectionUsecase } from "./correctionUsecase";

export function makeCorrectionRoute(
  dependencies: Dependencies,
): Hono<SignedInContext> {
  const corrections = makeCorrectionUsecase(dependencies);

  return new Hono<SignedInContext>()
    .put(
      "/sessions/:sessionId/attendances/:userId",
      sessionMemberPath,
      async (context) => {
        const { userId, ...session } = context.req.valid("param");
        await corrections.record(context.var.caller.id, session, userId);
        return context.body(null, 204);
      },
    )
    .delete(
      "/sessions/:sessionId/attendances/:userId",
      sessionMemberPath,
      async (context) => {
        const { userId, ...session } = context.req.valid("param");
        await corrections.remove(context.var.caller.id, session, userId);
        return context.body(null, 204);
      },
    );
}
