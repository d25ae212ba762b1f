import { Hono } from "hono";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { sessionMemberPath } from "../session/sessionPath";
import { makeCorrectionUsecase } from "./correctionUsecase";

const PATH = "/sessions/:session/attendances/:userId";

export function makeCorrectionRoute(
  dependencies: Dependencies,
): Hono<SignedInContext> {
  const corrections = makeCorrectionUsecase(dependencies);

  return new Hono<SignedInContext>()
    .put(PATH, sessionMemberPath, async (context) => {
      const { session, userId } = context.req.valid("param");
      await corrections.record(context.var.caller.id, session, userId);
      return context.body(null, 204);
    })
    .delete(PATH, sessionMemberPath, async (context) => {
      const { session, userId } = context.req.valid("param");
      await corrections.remove(context.var.caller.id, session, userId);
      return context.body(null, 204);
    });
}
