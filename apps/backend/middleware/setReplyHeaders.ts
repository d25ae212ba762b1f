import { toPragueTime } from "@lednacek/domain/pragueTime";
import type { MiddlewareHandler } from "hono";

export function setReplyHeaders(clock: () => Date): MiddlewareHandler {
  return (context, next) => {
    // Phones take "now" and "today" from this, whatever their own clock and zone say.
    context.header("Prague-Time", toPragueTime(clock()));
    // A phone can pass to another user, so no reply may stay on its disk.
    context.header("Cache-Control", "no-store");
    return next();
  };
}
