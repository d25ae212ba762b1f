import { makeClient } from "@lednacek/dev/testing/client";
import { registerChild } from "@lednacek/dev/testing/guardians";
import { registerPerson } from "@lednacek/dev/testing/people";
import { expect, it } from "vitest";

import { eventually } from "./eventually";
import { startMailServer } from "./mailServer";
import { countMailJobs, installationForTest, startForTest } from "./production";

async function twoInstances() {
  const { settings, database } = await installationForTest();
  const mail = await startMailServer();
  const [first, second] = await Promise.all(
    [1, 2].map(() => startForTest({ ...settings, SMTP_URL: mail.url })),
  );
  return { first, second, mail, database };
}

it("knows a sign-in, and its end, from the other instance", async () => {
  const { first, second } = await twoInstances();
  const person = await registerPerson(first);
  const elsewhere = makeClient(second, person.token);
  expect((await elsewhere.get("/me")).status).toBe(200);

  await person.post("/auth/logout");

  expect((await elsewhere.get("/me")).status).toBe(401);
});

it("counts wrong passwords on both instances together", async () => {
  const { first, second } = await twoInstances();
  const guess = (server) =>
    makeClient(server).post("/auth/login", {
      email: "jana@example.com",
      password: "tepla-voda",
    });
  for (let round = 0; round < 5; round++)
    await Promise.all([guess(first), guess(second)]);

  expect((await guess(first)).status).toBe(429);
});

it("sends each mail once, though both instances are sending", async () => {
  const { first, mail, database } = await twoInstances();
  // One instance takes only four jobs at a time.
  const guardians = [1, 2, 3, 4, 5, 6].map(
    (number) => `rodic${number}@example.com`,
  );
  mail.hold();
  for (const guardianContact of guardians)
    await registerChild(first, { guardianContact });
  await eventually(() => mail.heldUp).toHaveLength(6);

  mail.letThrough();

  await eventually(() => countMailJobs(database)).toBe(0);
  expect(mail.recipients.sort()).toEqual(guardians);
});
