import { createClub, PIN } from "@lednacek/dev/testing/clubs";
import {
  addEntry,
  entriesOf,
  registerDiarist,
} from "@lednacek/dev/testing/diary";
import { shiftDate } from "@lednacek/domain/calendarDate";
import { expect } from "@playwright/test";

import { test } from "./support/journey";
import { setLocation } from "./support/setLocation";

test("a member checks in and fills in the draft, photo and all", async ({
  server,
  openPhone,
}) => {
  const { member } = await createClub(server);
  const phone = await openPhone({ as: member });
  const button = (name: string) => phone.getByRole("button", { name });
  await setLocation(phone, PIN);

  await button("Potvrdit účast").click();
  await button("Doplnit zápis v deníku").click();
  await button("Rozumím").click();
  await button("Změnit znaménko: Voda").click();
  await phone.keyboard.type("0,5");
  const chooser = phone.waitForEvent("filechooser");
  await button("Přidat fotku").click();
  await (await chooser).setFiles("apps/mobile/assets/icon.png");
  await expect(button("Odebrat fotku 1")).toBeVisible();
  await button("Uložit").click();

  await expect(button("Zvětšit fotku 1").locator("img")).toHaveJSProperty(
    "naturalWidth",
    1024,
  );
  expect(await entriesOf(member)).toMatchObject([
    { source: "attendance", waterC: -0.5, userEdited: true },
  ]);
});

test("a long diary loads its older months while scrolling", async ({
  server,
  openPhone,
}) => {
  const diarist = await registerDiarist(server);
  for (let day = 0; day < 60; day++) {
    await addEntry(diarist, {
      at: `${shiftDate("2026-10-31", day, "day")}T09:00`,
    });
  }
  const phone = await openPhone({ as: diarist });

  await phone.getByRole("tab", { name: "Deník" }).click();
  await phone.getByText("Prosinec 2026").hover();

  await expect(async () => {
    await phone.mouse.wheel(0, 2000);
    await expect(phone.getByText("Říjen 2026")).toBeInViewport({
      timeout: 200,
    });
  }).toPass();
});
