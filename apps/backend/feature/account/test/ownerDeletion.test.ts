import { recordPresence } from "@lednacek/dev/testing/attendance";
import {
  addMember,
  createActivity,
  createClub,
} from "@lednacek/dev/testing/clubs";
import { entriesOf } from "@lednacek/dev/testing/diary";
import {
  guardianDecides,
  registerChild,
} from "@lednacek/dev/testing/guardians";
import { registerPerson } from "@lednacek/dev/testing/people";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";
import { tablesHolding } from "../../../test/tablesHolding";

const server = serverForTests();

const ownedBy = async (owner) =>
  (await owner.get("/me/owned-activities")).body.activities;

it("shows an owner what will become of each activity", async () => {
  const { owner } = await createClub(server);
  await createActivity(owner, { name: "Káď na zahradě" });

  expect(await ownedBy(owner)).toMatchObject([
    { name: "Otužilci Braník", fate: "archived", canHandOver: true },
    { name: "Káď na zahradě", fate: "deleted", canHandOver: false },
  ]);
});

it("offers no hand-over where the only other member is a child", async () => {
  const owner = await registerPerson(server);
  const activity = await createActivity(owner);
  const child = await registerChild(server);
  await guardianDecides(server, "approved");
  await child.post(`/activities/${activity.id}/join`);

  expect(await ownedBy(owner)).toMatchObject([
    { fate: "archived", canHandOver: false },
  ]);
});

it("archives an activity that others have joined", async () => {
  const { owner, activity, member } = await createClub(server);

  await owner.delete("/me");

  expect((await member.get(`/activities/${activity.id}`)).body.archived).toBe(
    true,
  );
});

it("deletes an activity that nobody else ever joined", async () => {
  const { owner, activity } = await createClub(server, {
    visibility: "approval",
  });

  await owner.delete("/me");

  await server.runJobs();
  expect(await tablesHolding(server, [activity.id])).toEqual([]);
});

it("deletes an ownerless activity with its last member's account", async () => {
  const { owner, activity, member } = await createClub(server);
  await owner.delete("/me");

  await member.delete("/me");

  expect(await tablesHolding(server, [activity.id])).toEqual([]);
});

it("keeps an ownerless activity for the members who remain", async () => {
  const { owner, activity, member } = await createClub(server);
  const remaining = await addMember(server, activity);
  await owner.delete("/me");

  await member.delete("/me");

  expect((await remaining.get(`/activities/${activity.id}`)).status).toBe(200);
});

it("leaves running an activity that was handed over", async () => {
  const { owner, activity, member } = await createClub(server);
  await owner.post(`/activities/${activity.id}/transfer`, {
    userId: member.id,
  });

  await owner.delete("/me");

  expect((await member.get(`/activities/${activity.id}`)).body.archived).toBe(
    false,
  );
});

it("keeps a notice, without its author", async () => {
  const { owner, activity, member } = await createClub(server);
  const notices = `/activities/${activity.id}/notices`;
  await owner.post(notices, { title: "Sraz", body: "U schodů" });

  await owner.delete("/me");

  expect((await member.get(notices)).body.notices).toMatchObject([
    { title: "Sraz", authorName: null },
  ]);
});

it("changes neither the score nor the diary of a member whose presence the owner recorded", async () => {
  const { owner, activity, member, session } = await createClub(server);
  await recordPresence(owner, session, member);
  await server.setClock("2027-01-17T12:00:00+01:00");

  await owner.delete("/me");

  expect(
    (await member.get(`/ranking?activityId=${activity.id}`)).body.rows,
  ).toMatchObject([{ attended: 1, held: 2 }]);
  expect(await entriesOf(member)).toHaveLength(1);
});

it("leaves no running activity without an owner when a hand-over meets a deletion", async () => {
  const { owner, activity, member } = await createClub(server);

  const [handOver] = await Promise.all([
    owner.post(`/activities/${activity.id}/transfer`, { userId: member.id }),
    member.delete("/me"),
  ]);

  const { body } = await owner.get(`/activities/${activity.id}`);
  expect(body.archived).toBe(handOver.status === 200);
});
