import { once } from "node:events";
import { createServer } from "node:net";

/** Rejects if the port is taken, or if the host is not this computer. */
export async function tryListening(host: string, port: number): Promise<void> {
  const probe = createServer().listen(port, host);
  await once(probe, "listening");
  await once(probe.close(), "close");
}
