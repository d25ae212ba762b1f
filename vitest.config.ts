import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["{apps/backend,packages,dev}/**/test/*.test.ts"],
    // Each file holds database connections, and PostgreSQL allows 100 by default.
    maxWorkers: 4,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
