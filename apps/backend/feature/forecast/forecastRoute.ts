import { forecastQuerySchema } from "@lednacek/types/forecast";
import { Hono } from "hono";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { validate } from "../../middleware/validate";
import { makeForecastUsecase } from "./forecastUsecase";

export function makeForecastRoute(
  dependencies: Dependencies,
): Hono<SignedInContext> {
  const forecasts = makeForecastUsecase(dependencies);

  return new Hono<SignedInContext>().get(
    "/forecast",
    validate("query", forecastQuerySchema),
    async (context) =>
      context.json(
        await forecasts.read(context.var.caller.id, context.req.valid("query")),
      ),
  );
}
