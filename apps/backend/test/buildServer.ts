import { execFileSync } from "node:child_process";

/** Tests of the production server start its bundle, which is built once for them all. */
export function setup(): void {
  execFileSync("npm", ["run", "prestart"]);
}
