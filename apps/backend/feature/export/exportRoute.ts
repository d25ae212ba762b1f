import { openDateRangeSchema } from "@lednacek/types/dateFields";
import {
  EXPORT_MIME_TYPES,
  exportFileName,
  exportQuerySchema,
} from "@lednacek/types/export";
import { Hono } from "hono";

import type { Dependencies } from "../../dependencies";
import { downloadHeaders } from "../../downloadHeaders";
import type { SignedInContext } from "../../middleware/signedIn";
import { validate } from "../../middleware/validate";
import { makeExportUsecase } from "./exportUsecase";

export function makeExportRoute(
  dependencies: Dependencies,
): Hono<SignedInContext> {
  const exporter = makeExportUsecase(dependencies);

  return new Hono<SignedInContext>()
    .get("/export", validate("query", exportQuerySchema), async (context) => {
      const query = context.req.valid("query");
      const file = await exporter.write(context.var.caller.id, query);
      const charset = query.format === "xls" ? "" : "; charset=utf-8";
      const headers = downloadHeaders(
        EXPORT_MIME_TYPES[query.format] + charset,
        exportFileName(query),
      );
      return context.body(file, 200, headers);
    })
    .get(
      "/export/count",
      validate("query", openDateRangeSchema),
      async (context) => {
        const range = context.req.valid("query");
        return context.json(await exporter.count(context.var.caller.id, range));
      },
    );
}
