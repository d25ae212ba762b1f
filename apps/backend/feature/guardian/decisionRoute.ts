import { Hono } from "hono";
import { z } from "zod";

import type { Dependencies } from "../../dependencies";
import { validate } from "../../middleware/validate";
import { type Page, renderPage } from "../../page/renderPage";
import { approvalPage } from "./approvalPage";
import { closedLinkPage, decidedPage, withdrawalPage } from "./decisionPages";
import { type Decision, makeDecisionUsecase } from "./decisionUsecase";

const answerSchema = z.object({ decision: z.enum(["approved", "declined"]) });

/** Mail scanners open links, so a GET only shows and a button's POST decides. */
export function makeDecisionRoute(dependencies: Dependencies): Hono {
  const decisions = makeDecisionUsecase(dependencies);

  async function ask(
    token: string,
    purpose: "approval" | "withdrawal",
  ): Promise<Page> {
    const link = await decisions.findLink(token, purpose);
    if (link.state !== "open") return closedLinkPage(link);
    return purpose === "approval"
      ? approvalPage(link.user)
      : withdrawalPage(link.user);
  }

  async function decide(token: string, decision: Decision): Promise<Page> {
    const link = await decisions.decide(token, decision);
    if (link.state !== "open") return closedLinkPage(link);
    return decidedPage(link.user, decision);
  }

  return new Hono()
    .get("/guardian/approval/:token", async (context) =>
      renderPage(context, await ask(context.req.param("token"), "approval")),
    )
    .post(
      "/guardian/approval/:token",
      validate("form", answerSchema),
      async (context) => {
        const { decision } = context.req.valid("form");
        return renderPage(
          context,
          await decide(context.req.param("token"), decision),
        );
      },
    )
    .get("/guardian/withdrawal/:token", async (context) =>
      renderPage(context, await ask(context.req.param("token"), "withdrawal")),
    )
    .post("/guardian/withdrawal/:token", async (context) =>
      renderPage(
        context,
        await decide(context.req.param("token"), "withdrawn"),
      ),
    );
}
