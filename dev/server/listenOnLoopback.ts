import { once } from "node:events";
import type { Server } from "node:net";

import { z } from "zod";

/** Gives the `host:port`. Port 0 picks a free one. */
export async function listenOnLoopback(
  server: Server,
  port = 0,
): Promise<string> {
  await once(server.listen(port, "127.0.0.1"), "listening");
  const address = z.object({ port: z.number() }).parse(server.address());
  return `127.0.0.1:${address.port}`;
}
