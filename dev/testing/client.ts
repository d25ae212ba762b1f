import type { TestServer } from "./testServer";

export type Client = ReturnType<typeof makeClient>;
export type Reply = Awaited<ReturnType<Client["get"]>>;

/** Calls the API as the holder of a token, or as nobody. */
export function makeClient(server: Pick<TestServer, "send">, token?: string) {
  const headers: Record<string, string> = token
    ? { Authorization: `Bearer ${token}` }
    : {};

  async function send(method: string, path: string, body?: string | FormData) {
    const contentType = typeof body === "string" && {
      "Content-Type": "application/json",
    };
    const reply = await server.send({
      method,
      path,
      body,
      headers: { ...headers, ...contentType },
    });
    const text = reply.bytes.toString();
    const isJson =
      reply.headers["content-type"]?.startsWith("application/json");
    return { ...reply, text, body: isJson ? JSON.parse(text) : undefined };
  }

  return {
    send,
    get: (path: string) => send("GET", path),
    post: (path: string, body: unknown = {}) =>
      send("POST", path, JSON.stringify(body)),
    put: (path: string, body: unknown = {}) =>
      send("PUT", path, JSON.stringify(body)),
    patch: (path: string, body: unknown) =>
      send("PATCH", path, JSON.stringify(body)),
    delete: (path: string) => send("DELETE", path),
  };
}

/** The body of a set-up call, which has to succeed. */
export async function bodyOf(call: Promise<Reply>) {
  const { status, text, body } = await call;
  if (status >= 300)
    throw new Error(`A set-up call answered ${status}: ${text}`);
  return body;
}
