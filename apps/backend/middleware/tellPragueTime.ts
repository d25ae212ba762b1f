import { toPragueTime } from "@lednacek/domain/pragueTime";
import type { MiddlewareHandler } from "hono";

/** Phones take "now" and "today" from this header, whatever their own clock and zone say. */
export function tellPragueTime(clock: () => Date): MiddlewareHandler {
  return (context, next) => {
    context.header("Prague-Time", toPragueTime(clock()));
    return next();
  };
}
