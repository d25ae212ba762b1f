import { onTestFinished } from "vitest";

import { connect } from "../infra/database/database";
import { startDatabaseProxy } from "./databaseProxy";

export const CUTS = ["closeConnections", "dropTraffic"];
export const SHORT_TIMEOUT_MS = 2000;

/** From now on the test server reaches its database through a proxy, and with a timeout. */
export async function putBehindProxy(server) {
  const proxy = await startDatabaseProxy(server.databaseUrl);
  const database = connect(
    proxy.url,
    server.dependencies.logger,
    SHORT_TIMEOUT_MS,
  );
  // Not awaited: a connection whose traffic is dropped ends only with the proxy.
  onTestFinished(() => void database.$client.end());
  server.replace({ database });
  return proxy;
}
