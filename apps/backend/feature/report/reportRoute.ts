import { reportSchema } from "@lednacek/types/report";
import { Hono } from "hono";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { validate } from "../../middleware/validate";
import { activityPath } from "../activity/activityPath";
import { makeReportUsecase } from "./reportUsecase";

export function makeReportRoute(
  dependencies: Dependencies,
): Hono<SignedInContext> {
  const reports = makeReportUsecase(dependencies);

  return new Hono<SignedInContext>().post(
    "/activities/:activityId/reports",
    activityPath,
    validate("json", reportSchema),
    async (context) => {
      const { caller } = context.var;
      const { activityId } = context.req.valid("param");
      await reports.send(caller.id, activityId, context.req.valid("json"));
      return context.body(null, 204);
    },
  );
}
