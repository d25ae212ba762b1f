import { randomUUID } from "node:crypto";

import { createClub } from "@lednacek/dev/testing/clubs";
import { addAdministrator, sendNotice } from "@lednacek/dev/testing/members";
import { phonesReached, registerPhones } from "@lednacek/dev/testing/phones";
import { expect, it } from "vitest";

import { BLOCKED, changeUser, PENDING_CHILD } from "../../../test/changeUser";
import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

async function createClubWithPath() {
  const club = await createClub(server);
  return { ...club, path: `/activities/${club.activity.id}/notices` };
}

it("shows a member the notice with its author's shortened name", async () => {
  const { owner, member, activity, path } = await createClubWithPath();

  const { id } = await sendNotice(owner, activity);

  expect((await member.get(path)).body.notices).toEqual([
    {
      id,
      title: "Sraz u loděnice",
      body: "Schody jsou zavřené.",
      sentAt: "2027-01-09T08:10:00+01:00",
      authorId: owner.id,
      authorName: "Věra H.",
      unread: true,
    },
  ]);
});

it("takes a title of 80 and a text of 500 characters", async () => {
  const { owner, path } = await createClubWithPath();

  const reply = await owner.post(path, {
    title: "ř".repeat(80),
    body: "ř".repeat(500),
  });

  expect(reply.status).toBe(201);
});

it("refuses a longer title and text, naming both", async () => {
  const { owner, path } = await createClubWithPath();

  const reply = await owner.post(path, {
    title: "ř".repeat(81),
    body: "ř".repeat(501),
  });

  expect(reply.body.fields).toEqual({
    title: "Vejde se nejvýše 80 znaků.",
    body: "Vejde se nejvýše 500 znaků.",
  });
});

it("refuses a user's 21st notice in a day", async () => {
  const { owner, activity, path } = await createClubWithPath();
  await Promise.all(
    Array.from({ length: 20 }, () => sendNotice(owner, activity)),
  );

  const reply = await owner.post(path, {
    title: "Ještě jedno",
    body: "Poslední.",
  });

  expect(reply.status).toBe(429);
});

it("refuses a notice in an archived activity", async () => {
  const { owner, activity, path } = await createClubWithPath();
  await owner.delete(`/activities/${activity.id}`);

  const reply = await owner.post(path, { title: "Konec", body: "Díky všem." });

  expect(reply).toMatchObject({ status: 422, body: { code: "archived" } });
});

it("keeps one notice, with the later text, when it is sent twice", async () => {
  const { owner, activity, path } = await createClubWithPath();
  const id = randomUUID();

  await sendNotice(owner, activity, { id, body: "V osm." });
  await sendNotice(owner, activity, { id, body: "V devět." });

  expect((await owner.get(path)).body.notices).toMatchObject([
    { body: "V devět." },
  ]);
});

it("notifies once of a notice that is sent twice", async () => {
  const { owner, member, activity } = await createClub(server);
  await registerPhones({ member });
  const { id } = await sendNotice(owner, activity);

  await sendNotice(owner, activity, { id });

  expect(await phonesReached(server)).toEqual(["member"]);
});

it("lets nobody rewrite another's notice by its id", async () => {
  const { owner, activity, path } = await createClubWithPath();
  const administrator = await addAdministrator(server, owner, activity);
  const { id } = await sendNotice(owner, activity);

  const reply = await administrator.post(path, {
    id,
    title: "Jinak",
    body: "Jinak.",
  });

  expect(reply.status).toBe(404);
  expect((await owner.get(path)).body.notices).toMatchObject([
    { title: "Sraz u loděnice" },
  ]);
});

it("pages from the newest, unshaken by a notice that arrives meanwhile", async () => {
  const { owner, member, activity, path } = await createClubWithPath();
  const administrator = await addAdministrator(server, owner, activity);
  await sendNotice(administrator, activity, { title: "Nejstarší" });
  await Promise.all(
    Array.from({ length: 20 }, () => sendNotice(owner, activity)),
  );
  const first = await member.get(path);
  await sendNotice(administrator, activity, { title: "Nejnovější" });

  const second = await member.get(`${path}?cursor=${first.body.nextCursor}`);

  expect(second.body).toMatchObject({
    notices: [{ title: "Nejstarší" }],
    nextCursor: null,
  });
});

it("lets an administrator delete another's notice", async () => {
  const { owner, member, activity, path } = await createClubWithPath();
  const administrator = await addAdministrator(server, owner, activity);
  const { id } = await sendNotice(owner, activity);

  await administrator.delete(`${path}/${id}`);

  expect((await member.get(path)).body.notices).toEqual([]);
});

it("does not delete a notice through another activity", async () => {
  const ours = await createClubWithPath();
  const theirs = await createClubWithPath();
  const { id } = await sendNotice(theirs.owner, theirs.activity);

  await ours.owner.delete(`${ours.path}/${id}`);

  expect((await theirs.member.get(theirs.path)).body.notices).toHaveLength(1);
});

it("does not name an author who waits for a guardian", async () => {
  const { owner, member, activity, path } = await createClubWithPath();
  await sendNotice(owner, activity);

  await changeUser(server, owner, PENDING_CHILD);

  expect((await member.get(path)).body.notices).toMatchObject([
    { authorId: null, authorName: null },
  ]);
});

it("takes down the notices of a blocked user", async () => {
  const { owner, member, activity, path } = await createClubWithPath();
  await sendNotice(owner, activity);

  await changeUser(server, owner, BLOCKED);

  expect((await member.get(path)).body.notices).toEqual([]);
});
