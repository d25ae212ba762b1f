import { activityFields, createClub } from "@lednacek/dev/testing/clubs";
import {
  GUARDIAN,
  guardianDecides,
  registerChild,
} from "@lednacek/dev/testing/guardians";
import { mailedPath, submitPage } from "@lednacek/dev/testing/mails";
import { sendNotice } from "@lednacek/dev/testing/members";
import { registerPerson } from "@lednacek/dev/testing/people";
import { phonesReached, registerPhones } from "@lednacek/dev/testing/phones";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

it("answers a waiting child's new activity with the pending notice", async () => {
  const child = await registerChild(server);

  expect(await child.post("/activities", activityFields())).toMatchObject({
    status: 403,
    body: { message: "Účet čeká na souhlas zákonného zástupce." },
  });
});

it("stops a parent's pushes to a phone that their waiting child has taken over", async () => {
  const { owner, member: parent, activity } = await createClub(server);
  await registerPhones({ familyPhone: parent });
  await registerPhones({ familyPhone: await registerChild(server) });

  await sendNotice(owner, activity);

  expect(await phonesReached(server)).toEqual([]);
});

it.each([
  ["2027-01-14T23:59:59+01:00", "pendingGuardian"],
  ["2027-01-15T00:00:00+01:00", "active"],
])("at %s, a child born 2011-01-15 is %s", async (time, status) => {
  const child = await registerChild(server, { birthDate: "2011-01-15" });

  await server.setClock(time);

  expect((await child.get("/me")).body.status).toBe(status);
});

it.each([
  ["2027-01-16T08:09:59+01:00", false],
  ["2027-01-16T08:10:00+01:00", true],
])(
  "at %s, tells the child that the link has expired: %s",
  async (time, isExpired) => {
    const child = await registerChild(server);

    await server.setClock(time);

    expect((await child.get("/me")).body.guardianLinkExpired).toBe(isExpired);
  },
);

it("voids the older link on a resend", async () => {
  const child = await registerChild(server);
  const older = await mailedPath(server, GUARDIAN);

  await child.post("/me/guardian/resend");

  expect(
    (await submitPage(server, older, { decision: "approved" })).status,
  ).toBe(410);
});

it("waits again when a declined child resends", async () => {
  const child = await registerChild(server);
  await guardianDecides(server, "declined");

  await child.post("/me/guardian/resend");

  expect((await child.get("/me")).body.guardianState).toBe("waiting");
});

it("lets the guardian at a corrected address approve", async () => {
  const child = await registerChild(server, {
    guardianContact: "preklep@example.com",
  });

  await child.put("/me/guardian", { guardianContact: GUARDIAN });
  await guardianDecides(server, "approved");

  expect((await child.get("/me")).body).toMatchObject({
    status: "active",
    guardianContact: GUARDIAN,
  });
});

it("refuses a correction to the child's own address", async () => {
  const child = await registerChild(server);

  const reply = await child.put("/me/guardian", {
    guardianContact: child.email,
  });

  expect(reply.body.fields.guardianContact).toContain("váš vlastní e-mail");
});

it("sends no request for an adult", async () => {
  const adult = await registerPerson(server);

  const reply = await adult.put("/me/guardian", { guardianContact: GUARDIAN });

  expect(reply.body.code).toBe("notWaiting");
});

it("resends five times an hour", async () => {
  const child = await registerChild(server);
  await Promise.all(
    Array.from({ length: 5 }, () => child.post("/me/guardian/resend")),
  );

  expect((await child.post("/me/guardian/resend")).status).toBe(429);
});
