// `npm start` runs this first. A server that keeps tsx loaded takes 50 MB more.
import { build } from "esbuild";

import { dependencies } from "./package.json";

await build({
  entryPoints: ["apps/backend/server.ts"],
  outdir: "apps/backend/dist",
  bundle: true,
  platform: "node",
  format: "esm",
  external: Object.keys(dependencies).filter(
    (name) => !name.startsWith("@lednacek/"),
  ),
});
