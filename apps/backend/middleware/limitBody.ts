import { t } from "@lednacek/i18n";
import type { MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";

import { Refusal } from "../refusal";

export function limitBody(
  maxSize: number,
  message: string = t("server:tooLarge"),
): MiddlewareHandler {
  const countBytes = bodyLimit({
    maxSize,
    onError: () => {
      throw new Refusal(413, { code: "tooLarge", message });
    },
  });
  // Node reads no more than a declared length, and `bodyLimit` sets up a costly stream.
  return (context, next) =>
    Number(context.req.header("Content-Length")) <= maxSize
      ? next()
      : countBytes(context, next);
}
