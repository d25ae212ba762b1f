import { Hono } from "hono";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { renderPage } from "../../page/renderPage";
import { activityPath } from "../activity/activityPath";
import { deadInvitationPage, invitationPage } from "./invitationPages";
import { makeInvitationUsecase } from "./invitationUsecase";

export function makeInvitationRoute(
  dependencies: Dependencies,
): Hono<SignedInContext> {
  const invitations = makeInvitationUsecase(dependencies);

  return new Hono<SignedInContext>()
    .get(
      "/activities/:activityId/invitation",
      activityPath,
      async (context) => {
        const { activityId } = context.req.valid("param");
        return context.json(
          await invitations.read(context.var.caller.id, activityId),
        );
      },
    )
    .post(
      "/activities/:activityId/invitation",
      activityPath,
      async (context) => {
        const { activityId } = context.req.valid("param");
        return context.json(
          await invitations.renew(context.var.caller.id, activityId),
        );
      },
    );
}

export function makeInvitationPageRoute(dependencies: Dependencies): Hono {
  const invitations = makeInvitationUsecase(dependencies);

  return new Hono().get("/invitation/:code", async (context) => {
    const activity = await invitations.findActivity(context.req.param("code"));
    const page = activity
      ? invitationPage(activity, dependencies.settings)
      : deadInvitationPage();
    return renderPage(context, page);
  });
}
