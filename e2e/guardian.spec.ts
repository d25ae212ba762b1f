import { createClub } from "@lednacek/dev/testing/clubs";
import {
  GUARDIAN,
  guardianDecides,
  registerChild,
} from "@lednacek/dev/testing/guardians";
import { mailedPath } from "@lednacek/dev/testing/mails";
import { expect, type Page } from "@playwright/test";

import { test } from "./support/journey";

async function registerAsTwelveYearOld(phone: Page) {
  const field = (name: string) =>
    phone.getByRole("textbox", { name, exact: true });
  const picker = phone.getByRole("dialog", { name: "Datum narození" });

  await phone.getByRole("button", { name: "Zaregistrujte se" }).click();
  await field("Jméno a příjmení").fill("Matěj Horák");
  await field("E-mail").fill("matej@example.com");
  await field("Heslo").fill("studena-voda");
  await phone.getByRole("button", { name: "Datum narození" }).click();
  await picker.getByLabel("Datum narození").fill("2014-06-01");
  await picker.getByRole("button", { name: "Hotovo" }).click();
  await field("E-mail zákonného zástupce").fill(GUARDIAN);
  await phone.getByRole("button", { name: "Vytvořit účet" }).click();
}

test("acceptance 2: a child joins once the guardian approves from the mail's link", async ({
  server,
  openPhone,
  page,
}) => {
  await createClub(server);
  const phone = await openPhone();
  await registerAsTwelveYearOld(phone);
  await expect(phone.getByText("Čekáme na souhlas zástupce")).toBeVisible();

  await page.goto(server.url + (await mailedPath(server, GUARDIAN)));
  await expect(page.getByText("Matěj Horák")).toBeVisible();
  await page.getByRole("button", { name: "Souhlasím", exact: true }).click();
  await expect(
    page.getByRole("heading", { name: "souhlas platí" }),
  ).toBeVisible();

  await phone.getByRole("button", { name: "Objevit aktivity" }).click();
  await phone.getByRole("button", { name: "Otužilci Braník" }).click();
  await phone.getByRole("button", { name: "Připojit se" }).click();
  await expect(
    phone.getByRole("button", { name: "Potvrdit účast" }),
  ).toBeVisible();
});

test("a guardian withdraws their approval in the browser", async ({
  server,
  openPhone,
  page,
}) => {
  const child = await registerChild(server);
  await guardianDecides(server, "approved");

  await page.goto(server.url + (await mailedPath(server, GUARDIAN)));
  await page.getByRole("button", { name: "Odvolat souhlas" }).click();
  await expect(
    page.getByRole("heading", { name: "Souhlas je odvolaný" }),
  ).toBeVisible();

  const phone = await openPhone({ as: child });
  await expect(phone.getByText("Zástupce odvolal souhlas")).toBeVisible();
});
