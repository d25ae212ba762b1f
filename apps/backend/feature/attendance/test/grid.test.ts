import {
  cancelSession,
  recordPresence,
  startSeason,
} from "@lednacek/dev/testing/attendance";
import { addMember, createClub } from "@lednacek/dev/testing/clubs";
import { MARKS } from "@lednacek/domain/consistency";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

async function gridFor(person, activity, query = "") {
  return (await person.get(`/activities/${activity.id}/attendance?${query}`))
    .body;
}

/** Jana checks in, is recorded, has a session cancelled, and misses one. */
async function mixedMonth() {
  const season = await startSeason(server);
  await season.attend([1], season.member);
  await season.goToWeek(4);
  await recordPresence(season.owner, season.sessionIn(2), season.member);
  await cancelSession(season.owner, season.sessionIn(3));
  return season;
}

it("tells a check-in, a record, a cancellation and an absence apart", async () => {
  const { owner, activity } = await mixedMonth();

  const [jana] = (await gridFor(owner, activity)).rows;

  expect(jana).toMatchObject({
    displayName: "Jana Nováková",
    attended: 2,
    held: 3,
  });
  expect(jana.marks.map((index) => MARKS[index])).toEqual([
    "checkIn",
    "administrator",
    "cancelled",
    "missed",
  ]);
});

it("covers both ends of the chosen range and nothing else", async () => {
  const { owner, activity } = await mixedMonth();

  const grid = await gridFor(owner, activity, "from=2026-11-14&to=2026-11-21");

  expect(grid.sessions).toMatchObject([
    { startsAt: "2026-11-14T08:00:00+01:00" },
    { startsAt: "2026-11-21T08:00:00+01:00" },
  ]);
});

it("keeps a former member at the end, with no absences after they left", async () => {
  const { owner, member, activity, attend, goToWeek } =
    await startSeason(server);
  await attend([1], member);
  await member.post(`/activities/${activity.id}/leave`);
  await goToWeek(3);

  expect((await gridFor(owner, activity)).rows).toMatchObject([
    { displayName: "Věra Horáková", isFormer: false, attended: 0, held: 3 },
    { displayName: "Jana Nováková", isFormer: true, attended: 1, held: 1 },
  ]);
});

it("leaves out an applicant", async () => {
  const { owner, activity } = await createClub(server, {
    visibility: "approval",
  });

  expect((await gridFor(owner, activity)).rows).toMatchObject([
    { displayName: "Věra Horáková" },
  ]);
});

it.each([
  ["from=2026-12-01&to=2026-11-01", "Konec nemůže být před začátkem."],
  ["from=2024-01-01&to=2026-11-01", "Vyberte období dlouhé nejvýše dva roky."],
  [
    "from=2026-12-01&to=2027-02-30",
    "Zadejte skutečné datum, například 9. 1. 2027.",
  ],
  ["from=včera&to=2027-01-09", "Zadejte skutečné datum, například 9. 1. 2027."],
  ["from=2026-12-01", "Vyplňte prosím toto pole."],
])("refuses the range %s", async (query, message) => {
  const { owner, activity } = await createClub(server);

  expect(await gridFor(owner, activity, query)).toMatchObject({
    code: "invalid",
    message,
  });
});

it.each(["attendance", "attendance.csv"])(
  "keeps %s from an ordinary member",
  async (path) => {
    const { member, activity } = await createClub(server);

    expect(
      (await member.get(`/activities/${activity.id}/${path}`)).status,
    ).toBe(403);
  },
);

it("exports the grid as CSV", async () => {
  const { owner, activity } = await mixedMonth();

  const { text } = await owner.get(
    `/activities/${activity.id}/attendance.csv?from=2026-11-14&to=2026-11-30`,
  );

  expect(text.split("\r\n")).toEqual([
    "\ufeffJméno,Členství,Účast,Z toho zapsáno správcem,Započtené termíny,2026-11-14T08:00:00+01:00,2026-11-21T08:00:00+01:00,2026-11-28T08:00:00+01:00",
    "Jana Nováková,trvá,1,1,2,1,zrušeno,0",
    "Věra Horáková,trvá,0,0,2,0,zrušeno,0",
    "",
  ]);
});

it("exports a member named =1+1 as text", async () => {
  const { owner, activity } = await createClub(server);
  await addMember(server, activity, "=1+1");

  const { text } = await owner.get(`/activities/${activity.id}/attendance.csv`);

  expect(text).toContain("\r\n'=1+1,");
});
