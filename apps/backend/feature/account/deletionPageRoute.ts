import { t } from "@lednacek/i18n";
import { emailSchema } from "@lednacek/types/fields";
import { Hono } from "hono";
import { z } from "zod";

import type { Dependencies } from "../../dependencies";
import { validate } from "../../middleware/validate";
import { type Page, renderPage } from "../../page/renderPage";
import { networkOf } from "../../rateLimit/networkOf";
import { Refusal } from "../../refusal";
import { makeDeletionLinkUsecase } from "./deletionLinkUsecase";
import {
  addressPage,
  confirmationPage,
  deletedPage,
  expiredPage,
  linkSentPage,
} from "./deletionPages";
import { makeDeletionUsecase } from "./deletionUsecase";

// Takes whatever was typed, so that a mistake can be shown in the form.
const typedSchema = z.object({ email: z.string().catch("") });

/** Deletes an account without the app, as Google Play requires. */
export function makeDeletionPageRoute(dependencies: Dependencies): Hono {
  const links = makeDeletionLinkUsecase(dependencies);
  const deletion = makeDeletionUsecase(dependencies);

  async function sendLink(typed: string, network: string): Promise<Page> {
    const { data: email } = emailSchema.safeParse(typed);
    if (!email)
      return { ...addressPage(typed, t("validation:email")), status: 422 };
    try {
      await links.send(email, network);
      return linkSentPage(email);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      return {
        ...addressPage(typed, error.body.message),
        status: error.status,
      };
    }
  }

  return new Hono()
    .get("/delete-account", (context) => renderPage(context, addressPage()))
    .post("/delete-account", validate("form", typedSchema), async (context) => {
      const { email } = context.req.valid("form");
      const network = networkOf(context, dependencies.settings);
      return renderPage(context, await sendLink(email, network));
    })
    .get("/delete-account/:token", async (context) => {
      const link = await links.find(context.req.param("token"));
      if (link.state !== "open") return renderPage(context, expiredPage());
      const owned = await deletion.listOwned(link.user.id);
      return renderPage(context, confirmationPage(link.user.email, owned));
    })
    .post("/delete-account/:token", async (context) => {
      const link = await links.find(context.req.param("token"));
      if (link.state !== "open") return renderPage(context, expiredPage());
      await deletion.deleteAccount(link.user.id);
      return renderPage(context, deletedPage());
    });
}
