import { fork } from "node:child_process";
import { once } from "node:events";
import { type IncomingMessage, request } from "node:http";
import { buffer } from "node:stream/consumers";

import type { RawReply, TestRequest, TestServer } from "./testServer";

export type RemoteTestServer = TestServer & {
  url: string;
  /** Adds 500 members and 150 past sessions to the activity. */
  growClub(activityId: string): Promise<void>;
  /** What the operator's command does. */
  blockUser(userId: string): Promise<void>;
  /** The routes called since the last time that this was asked, as `GET /ranking`. */
  takeRequests(): Promise<string[]>;
};

// Node's own client, because Jest's phone presets replace `fetch`.
async function sendTo(
  url: string,
  { path, body, ...options }: TestRequest,
): Promise<RawReply> {
  const response = await new Promise<IncomingMessage>((resolve, reject) => {
    request(url + path, options, resolve)
      .on("error", reject)
      .end(body);
  });
  const headers = Object.entries(response.headers).map(([name, value]) => [
    name,
    String(value),
  ]);
  return {
    status: Number(response.statusCode),
    headers: Object.fromEntries(headers),
    bytes: await buffer(response),
  };
}

/** Controls a backend that `startTestServer` has started, from any process. */
export function testServerAt(url: string): RemoteTestServer {
  async function control(name: string, body?: string) {
    const { bytes } = await sendTo(url, {
      method: "POST",
      path: `/test/${name}`,
      body,
    });
    return JSON.parse(bytes.toString());
  }

  return {
    url,
    send: (testRequest) => sendTo(url, testRequest),
    setClock: (time) => control("clock", time),
    growClub: (activityId) => control("growClub", activityId),
    blockUser: (userId) => control("blockUser", userId),
    takeRequests: () => control("takeRequests"),
    mails: () => control("mails"),
    pushes: () => control("pushes"),
    reset: () => control("reset"),
  };
}

/** Starts the backend in a process of its own. Tests run from the repository's root. */
export async function startTestServer({ staticDirectory = "" } = {}) {
  const child = fork("dev/testing/testServerProcess.ts", [staticDirectory], {
    execArgv: ["--import", "tsx"],
  });
  const url = await new Promise<string>((resolve, reject) => {
    child.once("message", (message) => resolve(String(message)));
    child.once("exit", () =>
      reject(new Error("The test server did not start")),
    );
  });

  return {
    ...testServerAt(url),
    async close(): Promise<void> {
      child.disconnect();
      await once(child, "exit");
    },
  };
}
