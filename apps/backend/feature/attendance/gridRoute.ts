import { t } from "@lednacek/i18n";
import { gridQuerySchema } from "@lednacek/types/attendance";
import { Hono } from "hono";

import type { Dependencies } from "../../dependencies";
import { downloadHeaders } from "../../downloadHeaders";
import type { SignedInContext } from "../../middleware/signedIn";
import { validate } from "../../middleware/validate";
import { activityPath } from "../activity/activityPath";
import { makeGridUsecase } from "./gridUsecase";

const rangeQuery = validate("query", gridQuerySchema);

export function makeGridRoute(
  dependencies: Dependencies,
): Hono<SignedInContext> {
  const grid = makeGridUsecase(dependencies);

  return new Hono<SignedInContext>()
    .get(
      "/activities/:activityId/attendance",
      activityPath,
      rangeQuery,
      async (context) => {
        const { activityId } = context.req.valid("param");
        const range = context.req.valid("query");
        return context.json(
          await grid.read(context.var.caller.id, activityId, range),
        );
      },
    )
    .get(
      "/activities/:activityId/attendance.csv",
      activityPath,
      rangeQuery,
      async (context) => {
        const { activityId } = context.req.valid("param");
        const { range, text } = await grid.exportCsv(
          context.var.caller.id,
          activityId,
          context.req.valid("query"),
        );
        const name = t("attendance:file.name", range);
        const headers = downloadHeaders("text/csv; charset=utf-8", name);
        return context.body(text, 200, headers);
      },
    );
}
