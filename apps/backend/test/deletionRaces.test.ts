import { describe, expect, it } from "vitest";

import { furnishedServer } from "./everyRoute/furnishedServer";
import { race } from "./race";
import { tablesHolding } from "./tablesHolding";

const server = furnishedServer();
const writingRoutes = server.routes.filter((route) => !route.startsWith("GET"));

async function expectCleanDeletion(person, calls) {
  await server.restore();

  const replies = await race(
    server,
    ...calls.map((call) => () => server.make(call)),
  );

  const description = calls.map(({ route }) => route).join(", then ");
  const tables = await tablesHolding(server, [person.id]);
  expect
    .soft(
      replies.filter(({ status }) => status >= 500),
      description,
    )
    .toEqual([]);
  // A report's mail may name the person, and goes as soon as it is sent.
  expect
    .soft(
      tables.filter((table) => table !== "_private_jobs"),
      description,
    )
    .toEqual([]);
}

describe.each(["owner", "member"])(
  "deleting the %s's account fails nothing and leaves nothing",
  (role) => {
    const person = () => server.furnished()[role];
    const deletion = () => ({
      ...server.validCall("DELETE /me"),
      token: person().token,
    });

    it("when it is just ahead of any other write", async () => {
      for (const route of writingRoutes)
        await expectCleanDeletion(person(), [
          deletion(),
          server.validCall(route),
        ]);
    });

    it("when it is just behind any other write", async () => {
      for (const route of writingRoutes)
        await expectCleanDeletion(person(), [
          server.validCall(route),
          deletion(),
        ]);
    });
  },
);
