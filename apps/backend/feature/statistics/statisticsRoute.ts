import { statisticsQuerySchema } from "@lednacek/types/statistics";
import { Hono } from "hono";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { validate } from "../../middleware/validate";
import { makeStatisticsUsecase } from "./statisticsUsecase";

const periodQuery = validate("query", statisticsQuerySchema);

export function makeStatisticsRoute(
  dependencies: Dependencies,
): Hono<SignedInContext> {
  const statistics = makeStatisticsUsecase(dependencies);

  return new Hono<SignedInContext>()
    .get("/diary/statistics", periodQuery, async (context) => {
      const query = context.req.valid("query");
      return context.json(
        await statistics.ofPeriod(context.var.caller.id, query),
      );
    })
    .get("/diary/highlights", periodQuery, async (context) => {
      const query = context.req.valid("query");
      return context.json(
        await statistics.highlights(context.var.caller.id, query),
      );
    })
    .get("/diary/streaks", async (context) =>
      context.json(await statistics.streaks(context.var.caller.id)),
    );
}
