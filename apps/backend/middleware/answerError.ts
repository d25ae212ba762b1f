import { t } from "@lednacek/i18n";
import type { ErrorHandler } from "hono";
import { HTTPException } from "hono/http-exception";
import type { Logger } from "pino";

import { isOutage } from "../infra/database/isOutage";
import {
  DEADLOCK,
  MISSING_REFERENCE,
  sqlStateOf,
} from "../infra/database/sqlState";
import { describeFault } from "../infra/logging/describeFault";
import { problemPage } from "../page/problemPage";
import { renderPage } from "../page/renderPage";
import { notFound, Refusal } from "../refusal";

function toRefusal(error: Error, logger: Logger): Refusal {
  if (error instanceof Refusal) return error;
  // Hono throws these for a body that it cannot parse.
  if (error instanceof HTTPException) {
    return new Refusal(422, {
      code: "unreadable",
      message: t("server:unreadable"),
    });
  }
  // An account or an activity was deleted while this request was on its way.
  if (sqlStateOf(error) === MISSING_REFERENCE) {
    logger.warn(describeFault(error), "request came too late");
    return notFound();
  }

  logger.error(describeFault(error), "request failed");
  if (isOutage(error) || sqlStateOf(error) === DEADLOCK)
    return new Refusal(503, {
      code: "unavailable",
      message: t("server:unavailable"),
    });
  return new Refusal(500, { code: "failed", message: t("server:failed") });
}

/** The one place where an error becomes a reply: JSON for the app, and a page for a browser. */
export function answerError(logger: Logger): ErrorHandler {
  return (error, context) => {
    const refusal = toRefusal(error, logger);
    if (context.req.header("Accept")?.includes("text/html"))
      return renderPage(context, problemPage(refusal));
    return context.json(refusal.body, refusal.status, refusal.headers);
  };
}
