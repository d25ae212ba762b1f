import { joinSchema } from "@lednacek/types/membership";
import { Hono } from "hono";
import { z } from "zod";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { validate } from "../../middleware/validate";
import { activityPath } from "../activity/activityPath";
import { ownMembershipKey } from "../membership/ownMembershipKey";
import { makeCalendarUsecase } from "./calendarUsecase";

const FILE_HEADERS = {
  "Content-Type": "text/calendar; charset=utf-8",
  "Content-Disposition": 'attachment; filename="terminy.ics"',
  "Cache-Control": "no-store",
};

const secretPath = validate("param", z.object({ secret: z.base64url() }));

export function makeCalendarRoute(
  dependencies: Dependencies,
): Hono<SignedInContext> {
  const calendars = makeCalendarUsecase(dependencies);

  return new Hono<SignedInContext>()
    .get("/activities/:activityId/calendar", activityPath, async (context) => {
      const key = ownMembershipKey(context);
      return context.json(await calendars.show(key));
    })
    .get(
      "/activities/:activityId/calendar.ics",
      activityPath,
      validate("query", joinSchema),
      async (context) => {
        const key = ownMembershipKey(context);
        const { invitation } = context.req.valid("query");
        const file = await calendars.exportFile(key, invitation);
        return context.body(file, 200, FILE_HEADERS);
      },
    )
    .put(
      "/activities/:activityId/calendar/subscription",
      activityPath,
      async (context) => {
        const key = ownMembershipKey(context);
        return context.json(await calendars.subscribe(key));
      },
    )
    .delete(
      "/activities/:activityId/calendar/subscription",
      activityPath,
      async (context) => {
        const key = ownMembershipKey(context);
        await calendars.unsubscribe(key);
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
