// `npm run dev`: the API with its stand-ins, Metro for a phone, and the browser preview.
import concurrently from "concurrently";

import { createDatabaseIfMissing, devDatabaseUrl } from "./server/databases";
import {
  devApiUrl,
  devHost,
  devPorts,
  LOOPBACK,
  networkHost,
} from "./server/devAddresses";
import { tryListening } from "./server/tryListening";

const EXPO_SETTINGS = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_NO_TYPESCRIPT_SETUP: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  EXPO_PUBLIC_API_URL: devApiUrl,
  // "localhost" must mean 127.0.0.1, which is where a phone's USB forwarding connects.
  NODE_OPTIONS: "--dns-result-order=ipv4first",
};

function giveUp(problem: string, error: Error, advice: string): never {
  console.error(`${problem} (${error.message || error.name}): ${advice}`);
  process.exit(1);
}

await Promise.all([
  tryListening(devHost, devPorts.api),
  tryListening(LOOPBACK, devPorts.preview),
  tryListening(LOOPBACK, devPorts.mailbox),
  tryListening(LOOPBACK, devPorts.smtp),
  tryListening(devHost, devPorts.metro),
]).catch((error: Error) =>
  giveUp(
    "Cannot open a port",
    error,
    "stop what uses it, or set PORT to the first of five free ones",
  ),
);

await createDatabaseIfMissing(devDatabaseUrl).catch((error: Error) =>
  giveUp(
    "Cannot use PostgreSQL",
    error,
    "start it, or set DATABASE_URL=postgres://user:password@host:5432/lednacek_dev",
  ),
);

console.log("Starting. The first time, the sample data takes a moment.");

const { result } = concurrently(
  [
    {
      name: "api",
      command: "tsx watch --clear-screen=false dev/server/devServer.ts",
    },
    {
      name: "metro",
      cwd: "apps/mobile",
      command: `expo start --dev-client --port ${devPorts.metro} --host ${networkHost ? "lan" : "localhost"}`,
      env: { ...EXPO_SETTINGS, REACT_NATIVE_PACKAGER_HOSTNAME: networkHost },
    },
    {
      name: "preview",
      cwd: "dev/preview",
      command: `expo start --port ${devPorts.preview} --host localhost`,
      env: EXPO_SETTINGS,
    },
  ],
  { killOthersOn: ["success", "failure"] },
);

await result.catch(() => process.exit(1));
