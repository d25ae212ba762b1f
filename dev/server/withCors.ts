import { Hono } from "hono";
import { cors } from "hono/cors";

/** Lets the browser preview call the API from another port. A phone needs no such thing. */
export function withCors(app: Hono): Hono {
  const localOnly = (origin: string) =>
    /^http:\/\/(localhost|127\.0\.0\.1):\d+$/.test(origin) ? origin : null;
  return new Hono()
    .use(cors({ origin: localOnly, exposeHeaders: ["*"] }))
    .all("*", (context) => app.fetch(context.req.raw, context.env));
}
