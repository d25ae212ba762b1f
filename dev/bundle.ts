// Exports the production entry for both phones, and checks what went into each bundle.
import { execFileSync } from "node:child_process";
import { readFileSync, statSync } from "node:fs";
import { join } from "node:path";

const MOBILE = join(import.meta.dirname, "../apps/mobile");
const OUTPUT = join(MOBILE, "dist");
const PLATFORMS = ["ios", "android"];
const LIMIT_MB = 7;

function exportBundles(): void {
  execFileSync(
    "npx",
    ["expo", "export", "--source-maps", "--output-dir", OUTPUT],
    {
      cwd: MOBILE,
      stdio: ["ignore", "ignore", "inherit"],
      env: {
        // These bundles are only measured, so any https address will do.
        EXPO_PUBLIC_API_URL: "https://lednacek.example",
        EXPO_OFFLINE: "1",
        EXPO_NO_TELEMETRY: "1",
        ...process.env,
      },
    },
  );
}

function readJson(path: string) {
  return JSON.parse(readFileSync(join(OUTPUT, path), "utf8"));
}

function fail(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

function checkBundle(platform: string): void {
  const bundle: string =
    readJson("metadata.json").fileMetadata[platform].bundle;
  const megabytes = statSync(join(OUTPUT, bundle)).size / 1_000_000;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB of Hermes bytecode`);
  if (megabytes > LIMIT_MB)
    fail(`The ${platform} bundle is over ${LIMIT_MB} MB.`);

  // The source map names each file from the repository's root.
  const sources: string[] = readJson(`${bundle}.map`).sources;
  if (!sources.includes("/apps/mobile/index.tsx")) {
    fail(`The ${platform} source map does not name the production entry.`);
  }
  for (const source of sources.filter((path) => path.startsWith("/dev/"))) {
    fail(`The ${platform} bundle holds ${source}.`);
  }
}

exportBundles();
PLATFORMS.forEach(checkBundle);
