import { spawnSync } from "node:child_process";

/** Runs one of the operator's commands on the test server's database. */
export function runScript(server, script: string, words: string[]) {
  return spawnSync(
    process.execPath,
    ["--import", "tsx", `apps/backend/${script}`, ...words],
    {
      env: { ...process.env, DATABASE_URL: server.databaseUrl },
      encoding: "utf8",
    },
  );
}
