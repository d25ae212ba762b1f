import { cancelSession } from "@lednacek/dev/testing/attendance";
import { bodyOf } from "@lednacek/dev/testing/client";
import { activityFields, createClub } from "@lednacek/dev/testing/clubs";
import { phonesReached, registerPhones } from "@lednacek/dev/testing/phones";
import { expect, it } from "vitest";

import { changeUser, PENDING_CHILD } from "../../../test/changeUser";
import { serverForTests } from "../../../test/serverForTests";
import { reminderJob } from "../reminderJob";

const server = serverForTests();

const remind = () => reminderJob.run(server.dependencies, {});

/** A club on the evening before its session, with a phone that hears only of reminders. */
async function eveningBeforeSession() {
  await server.setClock("2027-01-15T19:00:00+01:00");
  const club = await createClub(server);
  await registerPhones({ member: club.member });
  await changeUser(server, club.member, { notifySessionChanges: false });
  return club;
}

it("reminds members of an early session the evening before", async () => {
  const { activity, session } = await eveningBeforeSession();

  await remind();

  expect((await server.pushes()).map(({ message }) => message)).toEqual([
    {
      title: "Otužilci Braník",
      body: "Zítra v\u00a08:00 · Branická pláž",
      data: { name: "Session", activityId: activity.id, sessionId: session.id },
    },
  ]);
});

it("sends no reminder before its time", async () => {
  await eveningBeforeSession();
  await server.setClock("2027-01-15T18:55:00+01:00");

  await remind();

  expect(await phonesReached(server)).toEqual([]);
});

it("reminds once, though two instances run at the same moment", async () => {
  await eveningBeforeSession();

  await Promise.all([remind(), remind()]);

  expect(await phonesReached(server)).toEqual(["member"]);
});

it("does not remind again after the activity is edited", async () => {
  const { owner, activity } = await eveningBeforeSession();
  await remind();
  await bodyOf(
    owner.put(
      `/activities/${activity.id}`,
      activityFields({ placeName: "Žluté lázně" }),
    ),
  );

  await remind();

  expect(await phonesReached(server)).toEqual(["member"]);
});

it("sends no reminder of a cancelled session", async () => {
  const { owner, session } = await eveningBeforeSession();
  await cancelSession(owner, session);

  await remind();

  expect(await phonesReached(server)).toEqual([]);
});

it("drops a waiting reminder when its session is cancelled", async () => {
  const { owner, session } = await eveningBeforeSession();
  await remind();

  await cancelSession(owner, session);

  expect(await phonesReached(server)).toEqual([]);
});

it("sends no reminder for an archived activity", async () => {
  const { owner, activity } = await eveningBeforeSession();
  await owner.delete(`/activities/${activity.id}`);

  await remind();

  expect(await phonesReached(server)).toEqual([]);
});

it("sends no reminder to somebody who has left", async () => {
  const { member, activity } = await eveningBeforeSession();
  await member.post(`/activities/${activity.id}/leave`);

  await remind();

  expect(await phonesReached(server)).toEqual([]);
});

it.each([
  ["a child who waits for a guardian", PENDING_CHILD],
  ["a member who has turned reminders off", { notifyReminders: false }],
])("sends no reminder to %s", async (_who, state) => {
  const { member } = await eveningBeforeSession();
  await changeUser(server, member, state);

  await remind();

  expect(await phonesReached(server)).toEqual([]);
});
