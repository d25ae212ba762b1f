import type { Hono } from "hono";

import type { RawReply, TestRequest } from "./testServer";

// What @hono/node-server would tell the app of a real connection.
const CONNECTION = { incoming: { socket: { remoteAddress: "127.0.0.1" } } };

/** Calls the app in this process, with no socket between. */
export async function sendToApp(
  app: Hono,
  { path, ...request }: TestRequest,
): Promise<RawReply> {
  const response = await app.request(path, request, CONNECTION);
  const bytes = Buffer.from(await response.arrayBuffer());
  return {
    status: response.status,
    headers: Object.fromEntries(response.headers),
    bytes,
  };
}
