import { expect, it } from "vitest";

import { type CountedEntry, statisticsOf } from "../statistics";

const JANUARY = { from: "2027-01-01", to: "2027-01-31" };
const BLANK = {
  date: "2027-01-08",
  waterC: null,
  durationSec: null,
  distanceM: null,
  feelBefore: null,
  feelAfter: null,
};

function summarize(entries: Partial<CountedEntry>[], range = JANUARY) {
  return statisticsOf(
    entries.map((entry) => ({ ...BLANK, ...entry })),
    range,
  );
}

const inWater = (...temperatures: (number | null)[]) =>
  summarize(temperatures.map((waterC) => ({ waterC })));

it("counts an entry with no temperature and leaves it out of the average", () => {
  expect(inWater(3, 4, 5, null)).toMatchObject({ count: 4, averageWaterC: 4 });
});

it("takes zero as a value", () => {
  expect(inWater(0, 3)).toMatchObject({ averageWaterC: 1.5, minWaterC: 0 });
});

it("orders negative and two-digit temperatures as numbers", () => {
  expect(inWater(10, -0.5, 9, -1.5)).toMatchObject({
    minWaterC: -1.5,
    maxWaterC: 10,
  });
});

it.each([
  [4.3, 4.4, 4.4],
  [-0.1, -0.2, -0.2],
])("rounds the average of %d and %d to %d", (first, second, average) => {
  expect(inWater(first, second).averageWaterC).toBe(average);
});

it("needs both feelings for a change of feeling", () => {
  const { averageFeelingChange } = summarize([
    { feelBefore: 2, feelAfter: 5 },
    { feelBefore: 4, feelAfter: 4 },
    { feelAfter: 5 },
    { feelBefore: 1 },
  ]);

  expect(averageFeelingChange).toBe(1.5);
});

it("gives no figure, rather than zero, where nothing was filled in", () => {
  expect(summarize([{}])).toMatchObject({
    totalDurationSec: null,
    averageWaterC: null,
    minWaterC: null,
    maxWaterC: null,
    averageFeelingChange: null,
    totalDistanceM: null,
  });
});

it("joins two entries of one day into one point", () => {
  const { points } = summarize([
    { waterC: 3, durationSec: 60 },
    { waterC: 4, durationSec: 90 },
  ]);

  expect(points).toEqual([
    { from: "2027-01-08", count: 2, averageWaterC: 3.5, totalDurationSec: 150 },
  ]);
});

it("starts a winter's first weekly point on its first day", () => {
  const { points } = summarize(
    [{ date: "2026-10-03" }, { date: "2026-10-04" }, { date: "2026-10-07" }],
    { from: "2026-10-01", to: "2027-04-30" },
  );

  expect(points).toMatchObject([
    { from: "2026-10-01", count: 2 },
    { from: "2026-10-05", count: 1 },
  ]);
});
