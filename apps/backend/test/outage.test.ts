import { makeClient } from "@lednacek/dev/testing/client";
import { GUARDIAN, registerChild } from "@lednacek/dev/testing/guardians";
import { registerPerson, TEST_PASSWORD } from "@lednacek/dev/testing/people";
import { describe, expect, it } from "vitest";

import { CUTS, SHORT_TIMEOUT_MS } from "./behindProxy";
import { startDatabaseProxy } from "./databaseProxy";
import { eventually } from "./eventually";
import { startMailServer } from "./mailServer";
import { installationForTest, startForTest } from "./production";

async function serverBehindProxy() {
  const { settings } = await installationForTest();
  const proxy = await startDatabaseProxy(settings.DATABASE_URL);
  const mail = await startMailServer();
  const server = await startForTest({
    ...settings,
    DATABASE_URL: proxy.url,
    DATABASE_TIMEOUT_MS: String(SHORT_TIMEOUT_MS),
    SMTP_URL: mail.url,
  });
  return { server, proxy, mail };
}

describe.each(CUTS)("the production server, cut off by %s", (cut) => {
  it("answers 503, and then carries on with everybody still signed in", async () => {
    const { server, proxy } = await serverBehindProxy();
    const person = await registerPerson(server);
    const signIn = { email: person.email, password: TEST_PASSWORD };

    proxy[cut]();
    const replies = await Promise.all([
      person.get("/home"),
      makeClient(server).post("/auth/login", signIn),
      makeClient(server).get("/health"),
    ]);
    proxy.mend();

    expect(replies.map(({ status }) => status)).toEqual([503, 503, 503]);
    await eventually(() => person.get("/home")).toMatchObject({ status: 200 });
  });

  it("runs jobs again, though one ended while it could not be written down", async () => {
    const { server, proxy, mail } = await serverBehindProxy();
    mail.hold();
    const { email } = await registerChild(server);
    await eventually(() => mail.heldUp).toHaveLength(1);

    proxy[cut]();
    mail.letThrough();
    await eventually(server.output).toContain("jobs are waiting");
    proxy.mend();

    await eventually(() =>
      makeClient(server).post("/auth/reset", { email }),
    ).toMatchObject({ status: 204 });
    await eventually(() => mail.recipients).toEqual([GUARDIAN, email]);
  });
});
