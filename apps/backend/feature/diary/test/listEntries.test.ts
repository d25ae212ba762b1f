import {
  addEntry,
  entriesOf,
  registerDiarist,
} from "@lednacek/dev/testing/diary";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

async function diaristWith(entries: object[]) {
  const diarist = await registerDiarist(server);
  await Promise.all(entries.map((entry) => addEntry(diarist, entry)));
  return diarist;
}

it("lists the newest entry first", async () => {
  const diarist = await diaristWith([
    { at: "2027-01-03T09:00" },
    { at: "2027-01-09T20:00" },
  ]);

  expect(await entriesOf(diarist)).toMatchObject([
    { at: "2027-01-09T20:00:00+01:00" },
    { at: "2027-01-03T09:00:00+01:00" },
  ]);
});

it("filters by type", async () => {
  const diarist = await diaristWith([{ type: "bath" }, { type: "shower" }]);

  expect(await entriesOf(diarist, "?type=bath")).toMatchObject([
    { type: "bath" },
  ]);
});

it("takes a range as Prague dates, both ends included", async () => {
  const diarist = await diaristWith([
    { at: "2026-11-30T23:59" },
    { at: "2026-12-01T00:00" },
    { at: "2026-12-31T23:59" },
    { at: "2027-01-01T00:00" },
  ]);

  expect(
    await entriesOf(diarist, "?from=2026-12-01&to=2026-12-31"),
  ).toMatchObject([
    { at: "2026-12-31T23:59:00+01:00" },
    { at: "2026-12-01T00:00:00+01:00" },
  ]);
});

it("pages through entries of the same minute without losing or repeating one", async () => {
  const diarist = await diaristWith(Array(53).fill({}));

  const { body: first } = await diarist.get("/diary/entries");
  const { body: second } = await diarist.get(
    `/diary/entries?cursor=${first.nextCursor}`,
  );

  const ids = [...first.entries, ...second.entries].map((entry) => entry.id);
  expect([first.entries.length, second.entries.length]).toEqual([50, 3]);
  expect(new Set(ids).size).toBe(53);
  expect(second.nextCursor).toBeNull();
});

it.each([
  "type=sauna",
  "from=2027-02-30",
  "from=2027-01-02&to=2027-01-01",
  "cursor=dalsi",
])("refuses the query %s", async (query) => {
  const diarist = await registerDiarist(server);

  expect((await diarist.get(`/diary/entries?${query}`)).status).toBe(422);
});

it("offers each recent place once, the latest first", async () => {
  const diarist = await diaristWith([
    { at: "2027-01-01T09:00", placeName: "Lom" },
    { at: "2027-01-02T09:00", placeName: "Káď" },
    { at: "2027-01-03T09:00" },
    { at: "2027-01-04T09:00", placeName: "Lom" },
  ]);

  expect((await diarist.get("/diary/places")).body).toEqual({
    places: ["Lom", "Káď"],
  });
});
