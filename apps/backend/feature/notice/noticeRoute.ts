import { idSchema } from "@lednacek/types/fields";
import {
  noticePageSchema,
  noticeSchema,
  readMarkerSchema,
} from "@lednacek/types/notice";
import { Hono } from "hono";
import { z } from "zod";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { validate } from "../../middleware/validate";
import { activityPath } from "../activity/activityPath";
import { ownMembershipKey } from "../membership/ownMembershipKey";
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
      validate("query", noticePageSchema),
      async (context) => {
        const key = ownMembershipKey(context);
        const { cursor } = context.req.valid("query");
        return context.json(await notices.list(key, cursor));
      },
    )
    .post(
      "/activities/:activityId/notices",
      activityPath,
      validate("json", noticeSchema),
      async (context) => {
        const key = ownMembershipKey(context);
        const notice = await notices.send(key, context.req.valid("json"));
        return context.json(notice, 201);
      },
    )
    .post(
      "/activities/:activityId/notices/read",
      activityPath,
      validate("json", readMarkerSchema),
      async (context) => {
        const key = ownMembershipKey(context);
        await notices.markReadUpTo(key, context.req.valid("json").noticeId);
        return context.body(null, 204);
      },
    )
    .delete(
      "/activities/:activityId/notices/:noticeId",
      noticePath,
      async (context) => {
        const key = ownMembershipKey(context);
        await notices.remove(key, context.req.valid("param").noticeId);
        return context.body(null, 204);
      },
    );
}
