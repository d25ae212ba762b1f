import { idSchema } from "@lednacek/types/fields";
import { Hono } from "hono";
import { z } from "zod";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { validate } from "../../middleware/validate";
import { makeRankingUsecase } from "./rankingUsecase";

const rankingQuery = validate(
  "query",
  z.object({ activityId: idSchema, seasonId: idSchema.optional() }),
);

export function makeRankingRoute(
  dependencies: Dependencies,
): Hono<SignedInContext> {
  const ranking = makeRankingUsecase(dependencies);

  return new Hono<SignedInContext>().get(
    "/ranking",
    rankingQuery,
    async (context) => {
      const { activityId, seasonId } = context.req.valid("query");
      return context.json(
        await ranking.read(context.var.caller.id, activityId, seasonId),
      );
    },
  );
}
