import {
  cancelSession,
  recordPresence,
} from "@lednacek/dev/testing/attendance";
import { bodyOf } from "@lednacek/dev/testing/client";
import { checkIn, createClub } from "@lednacek/dev/testing/clubs";
import { entriesOf } from "@lednacek/dev/testing/diary";
import { registerPerson } from "@lednacek/dev/testing/people";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

const pathOf = (session, person) =>
  `/sessions/${session.id}/attendances/${person.id}`;

async function ownPresence(person, session) {
  const { members } = (await person.get(`/sessions/${session.id}`)).body;
  return members.find((member) => member.isOwn)?.presence;
}

it("says who recorded a presence", async () => {
  const { owner, member, session } = await createClub(server);

  await recordPresence(owner, session, member);

  expect(await ownPresence(member, session)).toMatchObject({
    source: "administrator",
    recordedBy: "Věra H.",
  });
});

it("keeps a record, without its author, once their account is deleted", async () => {
  const { owner, member, session } = await createClub(server);
  await recordPresence(owner, session, member);

  await bodyOf(owner.delete("/me"));

  expect(await ownPresence(member, session)).toMatchObject({
    source: "administrator",
    recordedBy: null,
  });
});

it("leaves a member's own check-in as it is", async () => {
  const { owner, member, session } = await createClub(server);
  await checkIn(member, session);

  await recordPresence(owner, session, member);

  expect(await ownPresence(member, session)).toMatchObject({
    source: "checkIn",
    recordedBy: null,
  });
});

it("puts a recorded presence in the member's diary", async () => {
  const { owner, member, session } = await createClub(server);

  await recordPresence(owner, session, member);

  expect(await entriesOf(member)).toMatchObject([
    { at: "2027-01-09T08:00:00+01:00" },
  ]);
});

it("removes a presence", async () => {
  const { owner, member, session } = await createClub(server);
  await checkIn(member, session);

  await owner.delete(pathOf(session, member));

  expect(await ownPresence(member, session)).toBeUndefined();
});

it("records nothing before the session starts", async () => {
  const { owner, member, session } = await createClub(server);
  await server.setClock("2027-01-09T07:59:00+01:00");

  expect(await owner.put(pathOf(session, member))).toMatchObject({
    status: 422,
    body: { code: "notStarted" },
  });
});

it("records nothing for a cancelled session", async () => {
  const { owner, member, session } = await createClub(server);
  await cancelSession(owner, session);

  expect(await owner.put(pathOf(session, member))).toMatchObject({
    status: 422,
    body: { code: "cancelled" },
  });
});

it("records nobody who never was a member", async () => {
  const { owner, session } = await createClub(server);
  const stranger = await registerPerson(server);

  expect((await owner.put(pathOf(session, stranger))).status).toBe(404);
});

it("does not let a member record themselves", async () => {
  const { member, session } = await createClub(server);

  expect((await member.put(pathOf(session, member))).status).toBe(403);
});
