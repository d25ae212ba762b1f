import { connect, createServer, type Socket } from "node:net";

import { onTestFinished } from "vitest";

import { listenForTest } from "../infra/test/localServer";

/** The network between a server and PostgreSQL, for one test to break and mend. */
export async function startDatabaseProxy(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port || 5432) };
  const sockets: Socket[] = [];
  let breakSocket: ((socket: Socket) => void) | undefined;

  url.host = await listenForTest(
    createServer((caller) => {
      caller.on("error", () => undefined);
      if (breakSocket) return breakSocket(caller);
      const database = connect(target).on("error", () => undefined);
      caller.pipe(database).pipe(caller);
      sockets.push(caller, database);
    }),
  );

  function cutOff(how: (socket: Socket) => void): void {
    breakSocket = how;
    for (const socket of sockets) how(socket);
  }

  const closeConnections = () => cutOff((socket) => socket.destroy());
  // Connections that were dropped would otherwise count against PostgreSQL's limit.
  onTestFinished(closeConnections);

  return {
    url: url.href,
    /** Both sides learn at once, as when PostgreSQL restarts. */
    closeConnections,
    /** Neither side ever learns, as behind a firewall that has forgotten them. */
    dropTraffic: () => cutOff((socket) => socket.unpipe()),
    /** For new connections. Those that were cut off stay so. */
    mend() {
      breakSocket = undefined;
    },
  };
}
