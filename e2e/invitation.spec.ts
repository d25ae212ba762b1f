import { registerPerson } from "@lednacek/dev/testing/people";
import { expect } from "@playwright/test";

import { test } from "./support/journey";

test("a guest joins a new activity outside Discover through its invitation's page", async ({
  server,
  openPhone,
  page,
}) => {
  const organizer = await openPhone({ as: await registerPerson(server) });
  await organizer.getByRole("button", { name: "Vytvořit aktivitu" }).click();
  await organizer.getByLabel("Název", { exact: true }).fill("Ranní Džbán");
  await organizer.getByLabel("Název místa").fill("Koupaliště Džbán");
  await organizer.getByRole("button", { name: "Vybrat na mapě" }).click();
  await organizer.getByLabel("Mapa pro výběr místa").click();
  await organizer.getByRole("button", { name: "Použít toto místo" }).click();
  await organizer
    .getByRole("switch", { name: "Zobrazit ve vyhledávání" })
    .click();
  await organizer.getByRole("button", { name: "Vytvořit aktivitu" }).click();
  await organizer.getByRole("button", { name: "Pozvat" }).click();

  await page.goto(await organizer.getByText(/\/invitation\//).innerText());
  const link = await page
    .getByRole("link", { name: "Otevřít v aplikaci" })
    .getAttribute("href");
  const guest = await openPhone({
    as: await registerPerson(server),
    link: link ?? undefined,
  });
  await guest.getByRole("button", { name: "Připojit se" }).click();

  await expect(guest.getByText("Jen na pozvánku · 2 členové")).toBeVisible();
});
