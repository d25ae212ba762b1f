import { execFileSync } from "node:child_process";

const PREVIEW = "dev/preview";

export const PREVIEW_EXPORT = `${PREVIEW}/dist`;

/** Builds the preview once for all journeys. `REUSE_PREVIEW=1` keeps the last build. */
export default function exportPreview(): void {
  if (process.env.REUSE_PREVIEW) return;

  execFileSync("npx", ["expo", "export", "--platform", "web", "--no-minify"], {
    cwd: PREVIEW,
    stdio: "pipe",
    env: {
      ...process.env,
      // Without an address, the preview calls the server that served it.
      EXPO_PUBLIC_API_URL: "",
      EXPO_OFFLINE: "1",
      EXPO_NO_TELEMETRY: "1",
    },
  });
}
