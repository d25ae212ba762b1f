import { makeClient } from "@lednacek/dev/testing/client";
import { registerPerson } from "@lednacek/dev/testing/people";
import { expect, it } from "vitest";

import { serverForTests } from "./serverForTests";

const server = serverForTests();

it.each(["/me", "/export?format=csv", "/delete-account", "/nowhere"])(
  "lets no cache keep the reply to %s",
  async (path) => {
    const person = await registerPerson(server);

    const { headers } = await person.get(path);

    expect(headers["cache-control"]).toBe("no-store");
  },
);

it("lets a browser keep the pages' font", async () => {
  const { headers } = await makeClient(server).get("/page/regular.ttf");

  expect(headers["cache-control"]).toBe("public, max-age=86400");
});

it("tells the server's time in Prague", async () => {
  const { headers } = await makeClient(server).get("/health");

  expect(headers["prague-time"]).toBe("2027-01-09T08:10:00+01:00");
});
