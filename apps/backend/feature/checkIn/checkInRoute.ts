import { fixSchema } from "@lednacek/types/checkIn";
import { Hono } from "hono";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { validate } from "../../middleware/validate";
import { sessionPath } from "../session/sessionPath";
import { makeCheckInUsecase } from "./checkInUsecase";

export function makeCheckInRoute(
  dependencies: Dependencies,
): Hono<SignedInContext> {
  const { checkIn } = makeCheckInUsecase(dependencies);

  return new Hono<SignedInContext>().post(
    "/sessions/:sessionId/checkin",
    sessionPath,
    validate("json", fixSchema),
    async (context) => {
      const session = context.req.valid("param");
      const fix = context.req.valid("json");
      return context.json(await checkIn(context.var.caller.id, session, fix));
    },
  );
}
