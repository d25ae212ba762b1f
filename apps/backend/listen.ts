import { once } from "node:events";
import { createServer } from "node:http";

import { getRequestListener } from "@hono/node-server";
import type { Hono } from "hono";

// Longer than a proxy keeps an idle connection, so it never sends into one that is just closing.
const KEEP_ALIVE_MS = 130_000;

/** Serves the app. `close` takes no more connections and waits for the requests in hand. */
export async function listen(app: Hono, port: number, host?: string) {
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS },
    getRequestListener(app.fetch),
  );
  await once(server.listen(port, host), "listening");
  const address = server.address();

  return {
    port: typeof address === "object" ? address?.port : port,

    async close(): Promise<void> {
      // Node closes only the connections that are idle just now. These two lines end the rest.
      server.keepAliveTimeout = 1;
      server.prependListener("request", (_request, response) =>
        response.setHeader("Connection", "close"),
      );
      await once(server.close(), "close");
    },
  };
}
