import { checkIn, createClub } from "@lednacek/dev/testing/clubs";
import { addEntry, registerDiarist } from "@lednacek/dev/testing/diary";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

const swims = (from: string, to: string) =>
  `/diary/statistics?type=outdoorSwim&from=${from}&to=${to}`;
const JANUARY_SWIMS = swims("2027-01-01", "2027-01-31");

it("gives every figure of a month, and a point for each day with an entry", async () => {
  const diarist = await registerDiarist(server);
  await addEntry(diarist, {
    at: "2027-01-06T09:00",
    waterC: 5,
    durationSec: 200,
    distanceM: 150,
    feelBefore: 3,
    feelAfter: 4,
  });
  await addEntry(diarist, {
    at: "2027-01-02T09:00",
    waterC: 3.2,
    durationSec: 100,
    distanceM: 50,
    feelBefore: 3,
    feelAfter: 5,
  });

  const { body } = await diarist.get(JANUARY_SWIMS);

  expect(body).toEqual({
    from: "2027-01-01",
    to: "2027-01-31",
    count: 2,
    totalDurationSec: 300,
    averageWaterC: 4.1,
    minWaterC: 3.2,
    maxWaterC: 5,
    longestStreakWeeks: 2,
    averageFeelingChange: 1.5,
    totalDistanceM: 200,
    pointUnit: "day",
    points: [
      {
        from: "2027-01-02",
        count: 1,
        totalDurationSec: 100,
        averageWaterC: 3.2,
      },
      { from: "2027-01-06", count: 1, totalDurationSec: 200, averageWaterC: 5 },
    ],
  });
});

it("counts a draft from a check-in as an entry", async () => {
  const { member, session } = await createClub(server);
  await checkIn(member, session);

  const { body } = await member.get(JANUARY_SWIMS);

  expect(body.count).toBe(1);
});

it("leaves out entries of another type", async () => {
  const diarist = await registerDiarist(server);
  await addEntry(diarist, { waterC: 3 });
  await addEntry(diarist, { type: "shower", waterC: 12 });

  const { body } = await diarist.get(JANUARY_SWIMS);

  expect(body).toMatchObject({ count: 1, averageWaterC: 3 });
});

it("leaves out other people's entries", async () => {
  const diarist = await registerDiarist(server);
  await addEntry(await registerDiarist(server));

  const { body } = await diarist.get(JANUARY_SWIMS);

  expect(body).toMatchObject({ count: 0, points: [] });
});

it("follows Prague dates at both ends of a month in which the clocks change", async () => {
  const diarist = await registerDiarist(server);
  for (const at of [
    "2026-09-30T23:59",
    "2026-10-01T00:00",
    "2026-10-31T23:59",
    "2026-11-01T00:00",
  ])
    await addEntry(diarist, { at });

  const { body } = await diarist.get(swims("2026-10-01", "2026-10-31"));

  expect(body.points).toMatchObject([
    { from: "2026-10-01", count: 1 },
    { from: "2026-10-31", count: 1 },
  ]);
});

it("answers for the widest range with a point a year", async () => {
  const diarist = await registerDiarist(server);
  await addEntry(diarist);

  const { body } = await diarist.get(swims("1900-01-01", "2099-12-31"));

  expect(body).toMatchObject({
    pointUnit: "year",
    points: [{ from: "2027-01-01", count: 1 }],
  });
});

it.each([
  ["type", "from=2027-01-01&to=2027-01-31"],
  ["type", "type=sauna&from=2027-01-01&to=2027-01-31"],
  ["from", "type=bath&from=2027-02-30&to=2027-03-31"],
  ["to", "type=bath&from=2027-01-31&to=2027-01-01"],
])("names the field %s when it refuses %s", async (field, query) => {
  const diarist = await registerDiarist(server);

  const reply = await diarist.get(`/diary/statistics?${query}`);

  expect(reply.status).toBe(422);
  expect(Object.keys(reply.body.fields)).toEqual([field]);
});
