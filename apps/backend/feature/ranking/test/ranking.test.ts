import { startSeason, weeks } from "@lednacek/dev/testing/attendance";
import {
  activityFields,
  addMember,
  createActivity,
  createClub,
} from "@lednacek/dev/testing/clubs";
import { registerPerson } from "@lednacek/dev/testing/people";
import { expect, it } from "vitest";

import { BLOCKED, changeUser } from "../../../test/changeUser";
import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

const NEXT_SEASON = activityFields({
  seasonStart: "2027-10-01",
  seasonEnd: "2028-03-31",
});

async function rankingFor(person, activity, query = "") {
  return (await person.get(`/ranking?activityId=${activity.id}${query}`)).body;
}

it("lists 5/5 above 4/5, and a member with nothing held last", async () => {
  const { owner, member, activity, attend } = await startSeason(server);
  await attend(weeks(1, 4), owner, member);
  await attend([5], owner);
  await addMember(server, activity, "Adam Nový");

  expect(await rankingFor(owner, activity)).toMatchObject({
    sessionsHeld: 5,
    rows: [
      { place: 1, displayName: "Věra Horáková", attended: 5, held: 5 },
      { place: 2, displayName: "Jana Nováková", attended: 4, held: 5 },
      { place: 3, displayName: "Adam Nový", attended: 0, held: 0 },
    ],
  });
});

it("shortens names for a member of a public activity", async () => {
  const { member, activity } = await createClub(server);

  const { rows } = await rankingFor(member, activity);

  expect(rows).toMatchObject([
    { displayName: "Jana N." },
    { displayName: "Věra H." },
  ]);
});

it("leaves out a former member", async () => {
  const { owner, member, activity, attend } = await startSeason(server);
  await attend([1], member);

  await member.post(`/activities/${activity.id}/leave`);

  expect((await rankingFor(owner, activity)).rows).toMatchObject([
    { displayName: "Věra Horáková" },
  ]);
});

it("leaves out a blocked user", async () => {
  const { owner, member, activity } = await createClub(server);

  await changeUser(server, member, BLOCKED);

  expect((await rankingFor(owner, activity)).rows).toMatchObject([
    { displayName: "Věra Horáková" },
  ]);
});

it("shows the last ranking between seasons", async () => {
  const { owner, activity, goToWeek } = await startSeason(server);
  await goToWeek(30);

  await owner.post(`/activities/${activity.id}/seasons`, NEXT_SEASON);

  expect(await rankingFor(owner, activity)).toMatchObject({
    season: { startDate: "2026-11-01" },
    seasons: [{ startDate: "2026-11-01" }, { startDate: "2027-10-01" }],
    sessionsHeld: 21,
  });
});

it("leaves out of a past season whoever joined after it", async () => {
  const { owner, activity, goToWeek } = await startSeason(server);
  await goToWeek(30);

  await addMember(server, activity, "Adam Nový");

  expect((await rankingFor(owner, activity)).rows).toHaveLength(2);
});

it("does not know another activity's season", async () => {
  const { owner, activity } = await createClub(server);
  const other = await createActivity(owner);

  expect(
    await rankingFor(owner, activity, `&seasonId=${other.seasonId}`),
  ).toMatchObject({ code: "notFound" });
});

it("refuses a stranger", async () => {
  const { activity } = await createClub(server);
  const stranger = await registerPerson(server);

  expect(
    (await stranger.get(`/ranking?activityId=${activity.id}`)).status,
  ).toBe(403);
});
