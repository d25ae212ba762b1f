import { testServerAt } from "@lednacek/dev/testing/remoteTestServer";

/** The real backend of this file's worker, emptied before each test. */
export function serverForScreens() {
  const server = testServerAt(
    process.env[`TEST_SERVER_URL_${process.env.JEST_WORKER_ID}`],
  );
  beforeEach(() => server.reset());
  return server;
}
