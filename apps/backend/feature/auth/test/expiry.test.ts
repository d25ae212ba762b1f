import { makeClient } from "@lednacek/dev/testing/client";
import { registerChild } from "@lednacek/dev/testing/guardians";
import { expect, it, onTestFinished, vi } from "vitest";

import { serverForTests } from "../../../test/serverForTests";
import { tablesHolding } from "../../../test/tablesHolding";
import { expiryJob } from "../expiryJob";

const server = serverForTests();

async function childWithCode() {
  const child = await registerChild(server);
  await makeClient(server).post("/auth/reset", { email: child.email });
  await server.runJobs();
  return child;
}

it("keeps whatever still holds", async () => {
  const child = await childWithCode();

  await expiryJob.run(server.dependencies);

  expect(await tablesHolding(server, [child.id, "register:"])).toEqual([
    "mailed_links",
    "rate_limits",
    "reset_codes",
    "sign_ins",
    "users",
  ]);
});

it("clears expired sign-ins, codes and links", async () => {
  const child = await childWithCode();
  await server.setClock("2028-02-01T08:00:00+01:00");

  await expiryJob.run(server.dependencies);

  expect(await tablesHolding(server, [child.id])).toEqual(["users"]);
});

it("clears expired limits", async () => {
  await registerChild(server);
  vi.setSystemTime(Date.now() + 2 * 60 * 60_000);
  onTestFinished(() => void vi.useRealTimers());

  await expiryJob.run(server.dependencies);

  expect(await tablesHolding(server, ["register:"])).toEqual([]);
});

it("clears a mail that failed all of its attempts", async () => {
  server.replace({ mailer: { send: () => Promise.reject(new Error("Down")) } });
  await registerChild(server);
  for (let attempt = 0; attempt < 14; attempt++) await server.runWaitingJobs();

  await expiryJob.run(server.dependencies);

  expect(await tablesHolding(server, ["Matěj"])).toEqual(["users"]);
});
