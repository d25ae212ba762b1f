import { startTestServer } from "@lednacek/dev/testing/remoteTestServer";

/** Starts a backend, with a database of its own, for each of Jest's workers. */
export default async function startServers({ maxWorkers }) {
  const servers = await Promise.all(
    Array.from({ length: maxWorkers }, () => startTestServer()),
  );
  globalThis.testServers = servers;
  for (const [index, server] of servers.entries())
    process.env[`TEST_SERVER_URL_${index + 1}`] = server.url;
}
