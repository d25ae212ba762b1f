import {
  entryFieldsSchema,
  entryQuerySchema,
  newEntrySchema,
} from "@lednacek/types/diary";
import { idSchema } from "@lednacek/types/fields";
import { Hono } from "hono";
import { z } from "zod";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { validate } from "../../middleware/validate";
import { sessionPath } from "../session/sessionPath";
import { makeReadEntryUsecase } from "./readEntryUsecase";
import { makeWriteEntryUsecase } from "./writeEntryUsecase";

const entryPath = validate("param", z.object({ entryId: idSchema }));

export function makeEntryRoute(
  dependencies: Dependencies,
): Hono<SignedInContext> {
  const reader = makeReadEntryUsecase(dependencies);
  const writer = makeWriteEntryUsecase(dependencies);

  return new Hono<SignedInContext>()
    .get(
      "/diary/entries",
      validate("query", entryQuerySchema),
      async (context) =>
        context.json(
          await reader.list(context.var.caller.id, context.req.valid("query")),
        ),
    )
    .post("/diary/entries", validate("json", newEntrySchema), async (context) =>
      context.json(
        await writer.create(context.var.caller.id, context.req.valid("json")),
        201,
      ),
    )
    .get("/diary/entries/:entryId", entryPath, async (context) => {
      const { entryId } = context.req.valid("param");
      return context.json(await reader.read(context.var.caller.id, entryId));
    })
    .put(
      "/diary/entries/:entryId",
      entryPath,
      validate("json", entryFieldsSchema),
      async (context) => {
        const { entryId } = context.req.valid("param");
        const fields = context.req.valid("json");
        return context.json(
          await writer.update(context.var.caller.id, entryId, fields),
        );
      },
    )
    .delete("/diary/entries/:entryId", entryPath, async (context) => {
      const { entryId } = context.req.valid("param");
      await writer.remove(context.var.caller.id, entryId);
      return context.body(null, 204);
    })
    .get("/diary/imports/:sessionId", sessionPath, async (context) => {
      const { sessionId } = context.req.valid("param");
      return context.json(
        await reader.readImport(context.var.caller.id, sessionId),
      );
    });
}
