import { Hono } from "hono";
import { z } from "zod";

import type { Dependencies } from "../../dependencies";
import { downloadHeaders } from "../../downloadHeaders";
import type { SignedInContext } from "../../middleware/signedIn";
import { validate } from "../../middleware/validate";
import { activityPath, invitationQuery } from "../activity/activityPath";
import { makeCalendarUsecase } from "./calendarUsecase";

const FILE_HEADERS = downloadHeaders(
  "text/calendar; charset=utf-8",
  "terminy.ics",
);

const secretPath = validate("param", z.object({ secret: z.base64url() }));

export function makeCalendarRoute(
  dependencies: Dependencies,
): Hono<SignedInContext> {
  const calendars = makeCalendarUsecase(dependencies);

  return new Hono<SignedInContext>()
    .get(
      "/activities/:activityId/calendar",
      activityPath,
      invitationQuery,
      async (context) => {
        const { caller } = context.var;
        const { activityId } = context.req.valid("param");
        const { invitation } = context.req.valid("query");
        return context.json(
          await calendars.read(caller.id, activityId, invitation),
        );
      },
    )
    .get(
      "/activities/:activityId/calendar.ics",
      activityPath,
      invitationQuery,
      async (context) => {
        const { caller } = context.var;
        const { activityId } = context.req.valid("param");
        const { invitation } = context.req.valid("query");
        const file = await calendars.file(caller.id, activityId, invitation);
        return context.body(file, 200, FILE_HEADERS);
      },
    )
    .put(
      "/activities/:activityId/calendar/subscription",
      activityPath,
      async (context) => {
        const { caller } = context.var;
        const { activityId } = context.req.valid("param");
        return context.json(await calendars.subscribe(caller.id, activityId));
      },
    )
    .delete(
      "/activities/:activityId/calendar/subscription",
      activityPath,
      async (context) => {
        const { caller } = context.var;
        const { activityId } = context.req.valid("param");
        await calendars.unsubscribe(caller.id, activityId);
        return context.body(null, 204);
      },
    );
}

/** Calendar apps cannot sign in, so the address itself is the secret. */
export function makeSubscribedCalendarRoute(dependencies: Dependencies): Hono {
  const calendars = makeCalendarUsecase(dependencies);

  return new Hono().get(
    "/calendars/:secret/calendar.ics",
    secretPath,
    async (context) => {
      const { secret } = context.req.valid("param");
      const file = await calendars.subscribedFile(secret);
      return context.body(file, 200, FILE_HEADERS);
    },
  );
}
