import { t } from "@lednacek/i18n";
import type { ErrorHandler } from "hono";
import { HTTPException } from "hono/http-exception";
import type { Logger } from "pino";

import { isOutage } from "../infra/database/isOutage";
import { describeFault } from "../infra/logging/describeFault";
import { Refusal } from "../refusal";

function toRefusal(error: Error, logger: Logger): Refusal {
  if (error instanceof Refusal) return error;
  // Hono throws these for a body that it cannot parse.
  if (error instanceof HTTPException) {
    return new Refusal(422, {
      code: "unreadable",
      message: t("server:unreadable"),
    });
  }

  logger.error(describeFault(error), "request failed");
  if (isOutage(error))
    return new Refusal(503, {
      code: "unavailable",
      message: t("server:unavailable"),
    });
  return new Refusal(500, { code: "failed", message: t("server:failed") });
}

/** The one place where an error becomes a reply. */
export function answerError(logger: Logger): ErrorHandler {
  return (error, context) => {
    const { body, status, headers } = toRefusal(error, logger);
    return context.json(body, status, headers);
  };
}
