import { spawn } from "node:child_process";
import { once } from "node:events";

import type { RawReply, TestRequest } from "./testServer";

type Environment = Record<string, string>;
type Command = [program: string, ...parameters: string[]];

// What `npm start` runs. Without npm in between, a signal reaches the server itself.
const SERVER: Command = [
  process.execPath,
  "--max-old-space-size=512",
  "apps/backend/dist/server.js",
];

/** Runs a command from the repository's root, with these settings and no others. */
export function launch(
  settings: Environment,
  [program, ...parameters]: Command = SERVER,
) {
  const { PATH, HOME, TMPDIR } = process.env;
  const child = spawn(program, parameters, {
    env: {
      PATH,
      HOME,
      TMPDIR,
      npm_config_update_notifier: "false",
      ...settings,
    },
  });
  let output = "";
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding("utf8").on("data", (text: string) => {
      output += text;
    });

  return {
    child,
    output: () => output,
    exitCode: once(child, "close").then(() => child.exitCode),
  };
}

function portOf({ child, output, exitCode }: ReturnType<typeof launch>) {
  return new Promise<string>((resolve, reject) => {
    child.stdout.on("data", function look() {
      const port = output().match(/"port":(\d+),"msg":"listening"/)?.[1];
      if (!port) return;
      child.stdout.off("data", look);
      resolve(port);
    });
    exitCode.then(
      () => reject(new Error(`The server did not start:\n${output()}`)),
      reject,
    );
  });
}

/** The production entry in a process of its own. Take the settings from `prepareInstallation`. */
export async function startProductionServer(
  settings: Environment,
  command?: Command,
) {
  const launched = launch(settings, command);
  const url = `http://127.0.0.1:${await portOf(launched)}`;

  return {
    ...launched,
    url,
    async send({ path, ...request }: TestRequest): Promise<RawReply> {
      const response = await fetch(url + path, request);
      return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
        bytes: Buffer.from(await response.arrayBuffer()),
      };
    },
    /** Gives the exit code. */
    stop(signal: NodeJS.Signals = "SIGTERM"): Promise<number | null> {
      launched.child.kill(signal);
      return launched.exitCode;
    },
  };
}
