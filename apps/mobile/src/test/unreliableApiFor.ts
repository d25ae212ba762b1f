import { startUnreliableApi } from "@lednacek/dev/testing/unreliableApi";

/** A fresh stand-in in front of the server for each test. Open the app against it. */
export function unreliableApiFor(server: { url: string }) {
  const api = {} as Awaited<ReturnType<typeof startUnreliableApi>>;

  beforeEach(async () => {
    Object.assign(api, await startUnreliableApi(server.url));
  });
  afterEach(() => api.close());

  return api;
}
