import { createRequire } from "node:module";
import { join } from "node:path";

// By the package's name, because the server's bundle runs from another folder.
const { resolve } = createRequire(import.meta.url);

export const migrationsFolder = join(
  resolve("@lednacek/drizzle/package.json"),
  "../migrations",
);
