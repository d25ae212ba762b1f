import { availableParallelism } from "node:os";

import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{apps/backend,packages,dev}/**/test/*.test.ts"],
    globalSetup: [
      "apps/backend/test/buildServer.ts",
      "apps/backend/test/templateDatabase.ts",
    ],
    // Each file holds database connections, and PostgreSQL allows 100 by default.
    maxWorkers: Math.min(availableParallelism(), 4),
    // Importing the backend takes longer than most files' tests, so a worker does it once.
    isolate: false,
    restoreMocks: true,
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
