import { makeClient } from "@lednacek/dev/testing/client";
import { createClub } from "@lednacek/dev/testing/clubs";
import {
  GUARDIAN,
  guardianDecides,
  registerChild,
} from "@lednacek/dev/testing/guardians";
import { mailedPath } from "@lednacek/dev/testing/mails";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

async function approvedChild() {
  const child = await registerChild(server);
  await guardianDecides(server, "approved");
  return child;
}

it("makes the child pending again", async () => {
  const child = await approvedChild();

  await guardianDecides(server, "withdrawn");

  expect((await child.get("/me")).body).toMatchObject({
    status: "pendingGuardian",
    guardianState: "withdrawn",
  });
});

it("changes nothing when the link is only opened", async () => {
  const child = await approvedChild();

  await makeClient(server).get(await mailedPath(server, GUARDIAN));

  expect((await child.get("/me")).body.status).toBe("active");
});

it("takes the child out of the ranking", async () => {
  const { owner, activity } = await createClub(server);
  const child = await approvedChild();
  await child.post(`/activities/${activity.id}/join`);
  const ranking = async () =>
    (await owner.get(`/ranking?activityId=${activity.id}`)).text;
  expect(await ranking()).toContain("Matěj");

  await guardianDecides(server, "withdrawn");

  expect(await ranking()).not.toContain("Matěj");
});

it.each([
  ["2030-05-31T23:59:59+02:00", 200],
  ["2030-06-01T00:00:00+02:00", 410],
])(
  "lasts until the 16th birthday: at %s it answers %i",
  async (time, status) => {
    await approvedChild();

    await server.setClock(time);

    expect((await guardianDecides(server, "withdrawn")).status).toBe(status);
  },
);

it("keeps the child from turning to another guardian", async () => {
  const child = await approvedChild();
  await guardianDecides(server, "withdrawn");
  await child.post("/me/guardian/resend");

  const reply = await child.put("/me/guardian", {
    guardianContact: "kamarad@example.com",
  });

  expect(reply.body.message).toBe(
    "Nový souhlas může dát jen zástupce, který ho odvolal.",
  );
});

it("lets the same guardian approve anew", async () => {
  const child = await approvedChild();
  await guardianDecides(server, "withdrawn");

  await child.post("/me/guardian/resend");
  await guardianDecides(server, "approved");

  expect((await child.get("/me")).body.status).toBe("active");
});

it("stops the child's pushes", async () => {
  const { owner, activity } = await createClub(server);
  const child = await approvedChild();
  await child.post(`/activities/${activity.id}/join`);
  await child.put("/me/push-token", { token: "phone", platform: "ios" });
  const announce = (title) =>
    owner.post(`/activities/${activity.id}/notices`, { title, body: "Sraz" });
  await announce("Předtím");

  await guardianDecides(server, "withdrawn");
  await announce("Potom");

  expect(await server.pushes()).toHaveLength(1);
});
