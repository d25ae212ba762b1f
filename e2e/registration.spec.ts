import { expect } from "@playwright/test";

import { answerDialog } from "./support/answerDialog";
import { test } from "./support/journey";

test("a newcomer registers and is still on Home after a relaunch", async ({
  openPhone,
}) => {
  const phone = await openPhone();
  const home = phone.getByRole("heading", { name: "Aktivity", exact: true });

  await phone.getByRole("button", { name: "Zaregistrujte se" }).click();
  await phone
    .getByRole("textbox", { name: "Jméno a příjmení" })
    .fill("Jana Nováková");
  await phone.getByRole("textbox", { name: "E-mail" }).fill("jana@example.com");
  await phone.getByRole("textbox", { name: "Heslo" }).fill("studena-voda");
  await phone.getByRole("button", { name: "Datum narození" }).click();
  await answerDialog(phone, "1988-04-12");
  await phone.getByRole("button", { name: "Vytvořit účet" }).click();
  await expect(home).toBeVisible();

  await phone.reload();
  await expect(home).toBeVisible();
});
