import { createClub, PIN } from "@lednacek/dev/testing/clubs";
import { addEntry, entriesOf } from "@lednacek/dev/testing/diary";
import { shiftDate } from "@lednacek/domain/calendarDate";
import { expect } from "@playwright/test";

import { button, press, text } from "./support/gestures";
import { test } from "./support/journey";
import { setLocation } from "./support/setLocation";

test("a check-in becomes the newest entry of a long diary", async ({
  server,
  openPhone,
}) => {
  const { member } = await createClub(server);
  for (let day = 0; day < 60; day++) {
    await addEntry(member, {
      at: `${shiftDate("2026-10-31", day, "day")}T09:00`,
    });
  }
  const phone = await openPhone({ as: member });

  await test.step("the member checks in and opens the draft", async () => {
    await setLocation(phone, PIN);
    await press(phone, "Potvrdit účast", "Doplnit zápis v deníku", "Rozumím");
  });

  await test.step("they add water below zero and a photo", async () => {
    await press(phone, /^Změnit znaménko: Voda/);
    await phone.keyboard.type("0,5");
    const chooser = phone.waitForEvent("filechooser");
    await press(phone, "Přidat fotku");
    await (await chooser).setFiles("apps/mobile/assets/icon.png");
    await expect(button(phone, "Odebrat fotku 1")).toBeVisible();
    await press(phone, "Uložit");

    const photo = button(phone, "Zvětšit fotku 1").locator("img");
    await expect(photo).toHaveJSProperty("naturalWidth", 1024);
    const [newest] = await entriesOf(member);
    expect(newest).toMatchObject({ source: "attendance", waterC: -0.5 });
  });

  await test.step("the older months load while scrolling", async () => {
    await phone.reload();
    await phone.getByRole("tab", { name: "Deník" }).click();
    await text(phone, "Prosinec 2026").hover();
    await expect(async () => {
      await phone.mouse.wheel(0, 2000);
      await expect(text(phone, "Říjen 2026")).toBeInViewport({ timeout: 200 });
    }).toPass();
  });
});
