import { idSchema } from "@lednacek/types/fields";
import {
  noticeQuerySchema,
  noticeSchema,
  readMarkerSchema,
} from "@lednacek/types/notice";
import { Hono } from "hono";
import { z } from "zod";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { validate } from "../../middleware/validate";
import { activityPath } from "../activity/activityPath";
import { makeNoticeUsecase } from "./noticeUsecase";

const noticePath = validate(
  "param",
  z.object({ activityId: idSchema, noticeId: idSchema }),
);

export function makeNoticeRoute(
  dependencies: Dependencies,
): Hono<SignedInContext> {
  const notices = makeNoticeUsecase(dependencies);

  return new Hono<SignedInContext>()
    .get(
      "/activities/:activityId/notices",
      activityPath,
      validate("query", noticeQuerySchema),
      async (context) => {
        const { caller } = context.var;
        const { activityId } = context.req.valid("param");
        const { cursor } = context.req.valid("query");
        return context.json(await notices.list(caller.id, activityId, cursor));
      },
    )
    .post(
      "/activities/:activityId/notices",
      activityPath,
      validate("json", noticeSchema),
      async (context) => {
        const { caller } = context.var;
        const { activityId } = context.req.valid("param");
        const fields = context.req.valid("json");
        const notice = await notices.send(caller.id, activityId, fields);
        return context.json(notice, 201);
      },
    )
    .post(
      "/activities/:activityId/notices/read",
      activityPath,
      validate("json", readMarkerSchema),
      async (context) => {
        const { caller } = context.var;
        const { activityId } = context.req.valid("param");
        const { noticeId } = context.req.valid("json");
        await notices.markReadUpTo(caller.id, activityId, noticeId);
        return context.body(null, 204);
      },
    )
    .delete(
      "/activities/:activityId/notices/:noticeId",
      noticePath,
      async (context) => {
        const { caller } = context.var;
        const { activityId, noticeId } = context.req.valid("param");
        await notices.remove(caller.id, activityId, noticeId);
        return context.body(null, 204);
      },
    );
}
