import { addEntry, registerDiarist } from "@lednacek/dev/testing/diary";
import { sql } from "drizzle-orm";
import { expect, it } from "vitest";
import { read } from "xlsx";

import { serverForTests } from "../../../test/serverForTests";
import { makeWorkbookWriter } from "../workbookWriter";
import { addManyEntries } from "./addManyEntries";

const server = serverForTests();

async function exportOne(fields: object = {}) {
  const diarist = await registerDiarist(server);
  await addEntry(diarist, fields);
  const { bytes } = await diarist.get("/export?format=xls");
  return { bytes, sheet: read(bytes).Sheets.Deník };
}

it("writes a binary workbook, not text under another name", async () => {
  const { bytes } = await exportOne();

  expect(bytes.subarray(0, 8).toString("hex")).toBe("d0cf11e0a1b11ae1");
});

it("writes temperatures as numbers", async () => {
  const { sheet } = await exportOne({ waterC: 0, airC: -5.5 });

  expect(sheet).toMatchObject({
    D1: { v: "Voda (°C)" },
    D2: { t: "n", v: 0 },
    E2: { t: "n", v: -5.5 },
  });
});

it.each([
  ["of 2,000 Czech letters", "ř".repeat(2000)],
  ["that looks like a formula", "=1+1"],
  ["with line separators and an emoji", "Led\nčaj\u2028sauna 🧊"],
])("keeps a note %s as it is", async (_name, note) => {
  const { sheet } = await exportOne({ note });

  expect(sheet.L2).toMatchObject({ t: "s", v: note });
});

it("refuses a workbook of more than 15,000 entries", async () => {
  const diarist = await registerDiarist(server);
  await addManyEntries(server, diarist, 15_001);

  const reply = await diarist.get("/export?format=xls");

  expect(reply).toMatchObject({ status: 422, body: { code: "tooManyForXls" } });
});

it("refuses a workbook with more than 3 million characters of notes", async () => {
  const diarist = await registerDiarist(server);
  await addManyEntries(server, diarist, 1501);
  await server.dependencies.database.execute(
    sql`update diary_entries set note = repeat('ř', 2000) where user_id = ${diarist.id}`,
  );

  const reply = await diarist.get("/export?format=xls");

  expect(reply).toMatchObject({ status: 422, body: { code: "tooLongForXls" } });
});

it("writes the next workbook after one whose entries could not be read", async () => {
  const writeWorkbook = makeWorkbookWriter();
  const unreadable = new ReadableStream({
    pull: (controller) => controller.error(new Error("Connection lost")),
  });

  const outcomes = await Promise.allSettled([
    writeWorkbook(unreadable),
    writeWorkbook(ReadableStream.from([])),
  ]);

  expect(outcomes).toMatchObject([
    { status: "rejected" },
    { status: "fulfilled" },
  ]);
});
