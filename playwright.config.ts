import { defineConfig } from "@playwright/test";

export default defineConfig({
  testDir: "e2e",
  tsconfig: "e2e/tsconfig.json",
  globalSetup: "./e2e/support/exportPreview.ts",
  reporter: "dot",
  fullyParallel: true,
  // Each journey runs a server and a browser of its own.
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    viewport: { width: 390, height: 844 },
    locale: "cs-CZ",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
});
