import { rankingQuerySchema } from "@lednacek/types/ranking";
import { Hono } from "hono";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { validate } from "../../middleware/validate";
import { makeRankingUsecase } from "./rankingUsecase";

export function makeRankingRoute(
  dependencies: Dependencies,
): Hono<SignedInContext> {
  const ranking = makeRankingUsecase(dependencies);

  return new Hono<SignedInContext>().get(
    "/ranking",
    validate("query", rankingQuerySchema),
    async (context) => {
      const { activityId, seasonId } = context.req.valid("query");
      return context.json(
        await ranking.read(context.var.caller.id, activityId, seasonId),
      );
    },
  );
}
