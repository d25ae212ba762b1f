import {
  type RemoteTestServer,
  startTestServer,
} from "@lednacek/dev/testing/remoteTestServer";

/** The real backend for one test file, emptied before each test. */
export function serverForScreens() {
  const server = {} as RemoteTestServer;

  beforeAll(async () => {
    Object.assign(server, await startTestServer());
  });
  beforeEach(() => server.reset());
  afterAll(() => server.close());

  return server;
}
