import { activityFields, createActivity } from "@lednacek/dev/testing/clubs";
import { registerPerson } from "@lednacek/dev/testing/people";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();
const id = "5b0e7a52-3c1d-4f6e-9a8b-2d4c6e8f0a1b";

async function namesOnHome(person) {
  const { activities } = (await person.get("/home")).body;
  return activities.map(({ name }) => name);
}

it("makes one activity of two requests with one id, with the later values", async () => {
  const owner = await registerPerson(server);
  await createActivity(owner, { id });

  await createActivity(owner, { id, name: "Mroži" });

  expect(await namesOnHome(owner)).toEqual(["Mroži"]);
});

it("makes one activity when a retry catches up with the first request", async () => {
  const owner = await registerPerson(server);

  await Promise.all([
    createActivity(owner, { id }),
    createActivity(owner, { id }),
  ]);

  expect(await namesOnHome(owner)).toEqual(["Otužilci Braník"]);
});

it("refuses the id of somebody else's activity", async () => {
  const owner = await registerPerson(server);
  const stranger = await registerPerson(server);
  await createActivity(owner, { id });

  const reply = await stranger.post(
    "/activities",
    activityFields({ id, name: "Mroži" }),
  );

  expect(reply.status).toBe(403);
  expect(await namesOnHome(owner)).toEqual(["Otužilci Braník"]);
});
