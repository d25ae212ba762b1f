import { createServer } from "node:http";
import { buffer } from "node:stream/consumers";

import { listenOnLoopback } from "@lednacek/dev/server/listenOnLoopback";
import { onTestFinished } from "vitest";

/** An answer that breaks the connection. */
export const HANG_UP = Symbol("hang up");

export function json(body, status = 200, headers = {}) {
  return {
    status,
    headers: { "content-type": "application/json", ...headers },
    body: JSON.stringify(body),
  };
}

/** Gives these answers in order, and then the last one for good. */
export function inTurn(...answers) {
  return () => (answers.length > 1 ? answers.shift() : answers[0]);
}

/** Listens on loopback until the test ends, and gives the `host:port`. */
export async function listenForTest(server) {
  const sockets = [];
  server.on("connection", (socket) => sockets.push(socket));
  onTestFinished(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });

  return listenOnLoopback(server);
}

/** Makes an HTTP/1 or HTTP/2 server reply with `answer`, and gives the list of its requests. */
export function answerRequests(server, answer) {
  const requests = [];
  server.on("request", async (incoming, outgoing) => {
    const [path, search] = incoming.url.split("?");
    const request = {
      method: incoming.method,
      path,
      query: Object.fromEntries(new URLSearchParams(search)),
      headers: incoming.headers,
      body: await buffer(incoming),
    };
    requests.push(request);

    const reply = await answer(request);
    if (reply === HANG_UP)
      (incoming.stream?.session ?? outgoing.socket).destroy();
    else outgoing.writeHead(reply.status, reply.headers).end(reply.body);
  });
  return requests;
}

export async function startLocalServer(answer) {
  const server = createServer();
  const requests = answerRequests(server, answer);
  return { url: `http://${await listenForTest(server)}`, requests };
}
