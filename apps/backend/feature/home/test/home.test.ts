import { cancelSession, startSeason } from "@lednacek/dev/testing/attendance";
import { bodyOf, type Client } from "@lednacek/dev/testing/client";
import {
  checkIn,
  createActivity,
  createClub,
} from "@lednacek/dev/testing/clubs";
import { registerPerson } from "@lednacek/dev/testing/people";
import { expect, it } from "vitest";

import { countQueries } from "../../../test/countQueries";
import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

async function activitiesOf(person: Client) {
  return (await person.get("/home")).body.activities;
}

it("is empty for a new account", async () => {
  expect(await activitiesOf(await registerPerson(server))).toEqual([]);
});

it("lists activities in Czech order", async () => {
  const owner = await registerPerson(server);
  for (const name of ["Chodci", "Horalé", "Čápi", "Cyklisté"])
    await createActivity(owner, { name });

  expect(await activitiesOf(owner)).toMatchObject([
    { name: "Cyklisté" },
    { name: "Čápi" },
    { name: "Horalé" },
    { name: "Chodci" },
  ]);
});

it("keeps today's check-in until midnight, beside the next session", async () => {
  const { member, session } = await createClub(server);
  await checkIn(member, session);
  await server.setClock("2027-01-09T23:59:00+01:00");

  const [activity] = await activitiesOf(member);

  expect(activity.sessions).toMatchObject([
    { startsAt: "2027-01-09T08:00:00+01:00", attended: true },
    { startsAt: "2027-01-16T08:00:00+01:00", attended: false },
  ]);
});

it("gives a cancelled session together with the next one that takes place", async () => {
  const { owner, member, sessionIn } = await startSeason(server);
  await cancelSession(owner, sessionIn(1));

  const [activity] = await activitiesOf(member);

  expect(activity.sessions).toMatchObject([
    { startsAt: "2026-11-07T08:00:00+01:00", cancelReason: "Vysoký průtok" },
    { startsAt: "2026-11-14T08:00:00+01:00", cancelReason: null },
  ]);
});

it("gives the season's score and the last eight sessions", async () => {
  const { member, attend } = await startSeason(server);
  await attend([1, 2, 3, 5, 6, 7, 8, 10], member);

  expect(await activitiesOf(member)).toMatchObject([
    {
      score: { attended: 8, held: 10 },
      recentAttendance: [true, false, true, true, true, true, false, true],
    },
  ]);
});

it("keeps the last score after the season, with no session ahead", async () => {
  const { member, attend, goToWeek } = await startSeason(server);
  await attend([1], member);
  await goToWeek(30);

  expect(await activitiesOf(member)).toMatchObject([
    { score: { attended: 1, held: 21 }, sessions: [], seasonEnd: "2027-03-31" },
  ]);
});

it("shows an applicant the request and nothing of the group", async () => {
  const { member } = await createClub(server, { visibility: "approval" });

  expect(await activitiesOf(member)).toMatchObject([
    { state: "pending", sessions: [], waitingRequests: 0 },
  ]);
});

it("tells an organizer how many requests wait", async () => {
  const { owner } = await createClub(server, { visibility: "approval" });

  expect(await activitiesOf(owner)).toMatchObject([{ waitingRequests: 1 }]);
});

it("drops an activity that the user has left", async () => {
  const { member, activity } = await createClub(server);
  await member.post(`/activities/${activity.id}/leave`);

  expect(await activitiesOf(member)).toEqual([]);
});

it("keeps an archived activity, without sessions", async () => {
  const { owner, member, activity } = await createClub(server);
  await owner.delete(`/activities/${activity.id}`);

  expect(await activitiesOf(member)).toMatchObject([
    { archived: true, sessions: [] },
  ]);
});

it("takes five queries however many activities an organizer has", async () => {
  const owner = await registerPerson(server);
  await createActivity(owner);
  const withOne = await countQueries(() => owner.get("/home"));
  for (const name of ["Chodci", "Horalé", "Cyklisté"])
    await createActivity(owner, { name });

  const withFour = await countQueries(() => owner.get("/home"));

  expect([withOne, withFour]).toEqual([5, 5]);
});

it("counts no waiting requests in the archive, where nobody can decide them", async () => {
  const { owner, activity } = await createClub(server, {
    visibility: "approval",
  });

  await bodyOf(owner.delete(`/activities/${activity.id}`));

  expect(await activitiesOf(owner)).toMatchObject([{ waitingRequests: 0 }]);
});
