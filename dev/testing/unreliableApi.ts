import { once } from "node:events";
import {
  createServer,
  type IncomingMessage,
  request,
  type ServerResponse,
} from "node:http";

import type { RefusalBody } from "@lednacek/types/refusal";

import { listenOnLoopback } from "../server/listenOnLoopback";

type Answer = (incoming: IncomingMessage, response: ServerResponse) => void;

/**
 * Stands between the app and a server. A call, written as `GET /home`, passes through
 * until a test asks for it to be slow, cut off or refused.
 */
export async function startUnreliableApi(serverUrl: string) {
  const calls: string[] = [];
  const answers = new Map<string, Answer>();
  let resumed = Promise.resolve();

  const passOn: Answer = (incoming, response) => {
    const { url, method, headers } = incoming;
    const outgoing = request(serverUrl + url, { method, headers }, (reply) =>
      reply.pipe(response.writeHead(Number(reply.statusCode), reply.headers)),
    );
    incoming.pipe(outgoing).on("error", () => response.destroy());
  };

  const listener = createServer(
    { keepAliveTimeout: 0 },
    async (incoming, response) => {
      const call = `${incoming.method} ${incoming.url?.split("?")[0]}`;
      calls.push(call);
      await resumed;
      (answers.get(call) ?? passOn)(incoming, response);
    },
  );

  return {
    url: `http://${await listenOnLoopback(listener)}`,
    calls,

    /** No call is answered until `meanwhile` has finished. */
    stallDuring(meanwhile: () => Promise<void>): Promise<void> {
      resumed = meanwhile();
      return resumed;
    },

    neverAnswer(call: string): void {
      answers.set(call, (incoming) => incoming.resume());
    },

    cutOff(call: string): void {
      answers.set(call, (_incoming, response) => response.destroy());
    },

    /** Without a refusal the body is empty, as from a proxy whose server is down. */
    refuse(call: string, status: number, refusal?: RefusalBody): void {
      answers.set(call, (_incoming, response) =>
        response
          .writeHead(status, { "Content-Type": "application/json" })
          .end(JSON.stringify(refusal)),
      );
    },

    recover: (): void => answers.clear(),

    async close(): Promise<void> {
      listener.close().closeAllConnections();
      await once(listener, "close");
    },
  };
}
