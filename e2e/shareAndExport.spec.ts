import { readFile } from "node:fs/promises";

import { addEntry, registerDiarist } from "@lednacek/dev/testing/diary";
import { expect, type Page } from "@playwright/test";

import { test } from "./support/journey";

async function download(phone: Page, button: string): Promise<Buffer> {
  const file = phone.waitForEvent("download");
  await phone.getByRole("button", { name: button, exact: true }).click();
  return readFile(await (await file).path());
}

function sizeOfPng(png: Buffer) {
  return { width: png.readUInt32BE(16), height: png.readUInt32BE(20) };
}

test("a swimmer turns a winter's statistics into a story", async ({
  server,
  openPhone,
}) => {
  const diarist = await registerDiarist(server);
  await addEntry(diarist, { at: "2026-10-03T09:00", waterC: 12.5 });
  await addEntry(diarist, { at: "2027-01-08T09:00", waterC: -0.5 });
  const phone = await openPhone({ as: diarist });

  await phone.getByRole("tab", { name: "Deník" }).click();
  await phone.getByRole("button", { name: "Statistiky" }).click();
  await phone.getByRole("radio", { name: "Vlastní" }).click();
  await phone.getByRole("radio", { name: "Zimní sezona" }).click();
  await phone.getByRole("button", { name: "Sdílet období" }).click();
  await phone.getByRole("radio", { name: "Příběh" }).click();
  const image = await download(phone, "Sdílet");

  await expect(phone.getByRole("img", { name: "Zima 2026/27" })).toContainText(
    "6,0 °C",
  );
  expect(sizeOfPng(image)).toEqual({ width: 1080, height: 1920 });
});

test("a swimmer exports the diary as CSV", async ({ server, openPhone }) => {
  const diarist = await registerDiarist(server);
  await addEntry(diarist, { placeName: "Žluté lázně", waterC: -0.5 });
  const phone = await openPhone({ as: diarist });

  await phone.getByRole("tab", { name: "Deník" }).click();
  await phone.getByRole("button", { name: "Exportovat deník" }).click();
  await phone.getByRole("radio", { name: "CSV" }).click();
  const file = await download(phone, "Exportovat");

  expect(file.toString()).toContain(
    "2027-01-08T09:00:00+01:00,Plavání venku,Žluté lázně,-0.5,",
  );
});
