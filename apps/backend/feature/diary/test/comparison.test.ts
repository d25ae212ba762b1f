import { addEntry, registerDiarist } from "@lednacek/dev/testing/diary";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

/** The comparison of a swim on 6 January, in a diary with these other entries. */
async function comparisonAmong(others: object[]) {
  const diarist = await registerDiarist(server);
  await Promise.all(others.map((other) => addEntry(diarist, other)));
  const swim = await addEntry(diarist, { at: "2027-01-06T09:00", waterC: 20 });
  return (await diarist.get(`/diary/entries/${swim.id}`)).body.comparison;
}

it("takes the latest earlier entry of the same type as the previous one", async () => {
  const { previous } = await comparisonAmong([
    { at: "2027-01-01T09:00", waterC: 1 },
    { at: "2027-01-03T09:00", waterC: 3 },
    { at: "2027-01-05T09:00", waterC: 5, type: "shower" },
    { at: "2027-01-07T09:00", waterC: 7 },
  ]);

  expect(previous.waterC).toBe(3);
});

it("averages the other entries of the type, skipping empty values and counting zero", async () => {
  const { average } = await comparisonAmong([
    { waterC: 0 },
    { waterC: 4.2 },
    {},
    { waterC: 12, type: "shower" },
  ]);

  expect(average).toMatchObject({ count: 3, waterC: 2.1, durationSec: null });
});

it("averages a feeling change only over entries with both feelings", async () => {
  const { average } = await comparisonAmong([
    { feelBefore: 2, feelAfter: 5 },
    { feelBefore: 3, feelAfter: 3 },
    { feelAfter: 1 },
  ]);

  expect(average.feelingChange).toBe(1.5);
});

it("has nothing to compare the first entry of its type with", async () => {
  expect(
    await comparisonAmong([{ type: "bath", at: "2027-01-01T09:00" }]),
  ).toMatchObject({ previous: null, average: { count: 0 } });
});
