import {
  addEntry,
  entriesOf,
  entryFields,
  registerDiarist,
} from "@lednacek/dev/testing/diary";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();
const ENTRY_ID = "3f2b8c1e-7a54-4d0b-9c61-5e8f2a7d4b90";

it("keeps every field of an entry", async () => {
  const diarist = await registerDiarist(server);
  const fields = {
    id: ENTRY_ID,
    type: "bath",
    at: "2027-01-08T06:30:00+01:00",
    placeName: "Káď na zahradě",
    waterC: 1.5,
    airC: -4,
    airFromForecast: true,
    durationSec: 150,
    distanceM: 0,
    feelBefore: 2,
    feelAfter: 5,
    note: "Led na hladině.\nPotom čaj.",
  };

  await addEntry(diarist, fields);

  expect(await entriesOf(diarist)).toEqual([
    {
      ...fields,
      source: "manual",
      attendanceId: null,
      photoIds: [],
      userEdited: true,
      updatedAt: "2027-01-09T08:10:00+01:00",
    },
  ]);
});

it("makes one entry with the later values when it is saved twice", async () => {
  const diarist = await registerDiarist(server);

  await addEntry(diarist, { id: ENTRY_ID, waterC: 3 });
  await addEntry(diarist, { id: ENTRY_ID, waterC: 4 });

  expect(await entriesOf(diarist)).toMatchObject([{ waterC: 4 }]);
});

it("empties a field that an edit leaves blank", async () => {
  const diarist = await registerDiarist(server);
  const entry = await addEntry(diarist, { waterC: 3, note: "Mlha" });

  const reply = await diarist.put(`/diary/entries/${entry.id}`, {
    ...entry,
    note: " ",
  });

  expect(reply.body).toMatchObject({ waterC: 3, note: null });
});

it("does not bring back a deleted entry by editing it", async () => {
  const diarist = await registerDiarist(server);
  const entry = await addEntry(diarist);
  await diarist.delete(`/diary/entries/${entry.id}`);

  const reply = await diarist.put(`/diary/entries/${entry.id}`, entry);

  expect(reply.status).toBe(404);
  expect(await entriesOf(diarist)).toEqual([]);
});

it.each([
  ["4,5", 4.5],
  ["4.5", 4.5],
  ["−0,5", -0.5],
  ["0", 0],
  ["", null],
])("reads a water temperature typed as %j", async (typed, waterC) => {
  const diarist = await registerDiarist(server);

  expect(await addEntry(diarist, { waterC: typed })).toMatchObject({ waterC });
});

it.each([
  ["2026-07-01T08:00", "2026-07-01T08:00:00+02:00"],
  ["2027-01-08T23:30:00.000Z", "2027-01-09T00:30:00+01:00"],
  ["2026-10-25T02:30+01:00", "2026-10-25T02:30:00+01:00"],
  ["2026-10-25T02:30", "2026-10-25T02:30:00+02:00"],
  ["2027-01-09T23:59", "2027-01-09T23:59:00+01:00"],
])("reads the time %s as %s", async (sent, at) => {
  const diarist = await registerDiarist(server);

  expect(await addEntry(diarist, { at: sent })).toMatchObject({ at });
});

it.each([
  ["waterC", "4,5,1", "Zadejte číslo."],
  ["waterC", -2.1, "Zadejte hodnotu od −2 do 40."],
  ["airC", 46, "Zadejte hodnotu od −40 do 45."],
  ["durationSec", 7201, "Zadejte hodnotu od 0 do 7\u00a0200."],
  ["distanceM", 1.5, "Zadejte celé číslo."],
  ["feelAfter", 6, "Zadejte hodnotu od 1 do 5."],
  ["note", "ř".repeat(2001), "Vejde se nejvýše 2\u00a0000 znaků."],
  ["type", "sauna", "Této hodnotě nerozumíme."],
  ["at", "2027-01-10T00:00", "Zápis nemůže mít pozdější datum než dnešní."],
  ["at", "9999-12-31T23:59:59Z", "Zápis nemůže mít pozdější datum než dnešní."],
  ["at", "0001-01-01T00:00", "Zápis nemůže mít datum před rokem 1970."],
  [
    "at",
    "2026-02-30T08:00",
    "Zadejte skutečné datum a\u00a0čas, například 2027-01-09T08:00.",
  ],
])("refuses a wrong %s (case %#)", async (field, value, message) => {
  const diarist = await registerDiarist(server);

  const reply = await diarist.post(
    "/diary/entries",
    entryFields({ [field]: value }),
  );

  expect(reply).toMatchObject({
    status: 422,
    body: { fields: { [field]: message } },
  });
});
