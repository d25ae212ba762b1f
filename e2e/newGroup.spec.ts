import { registerPerson } from "@lednacek/dev/testing/people";
import { expect } from "@playwright/test";

import { button, fill, press, text } from "./support/gestures";
import { invite } from "./support/invite";
import { test } from "./support/journey";
import { register } from "./support/register";

const GROUP = /^Ranní Džbán/;

test("a new group outside Discover wins its first member", async ({
  server,
  openPhone,
  page,
}) => {
  const organizer = await openPhone({ as: await registerPerson(server) });

  await test.step("the organizer founds it", async () => {
    await press(organizer, "Vytvořit aktivitu");
    await fill(organizer, "Název", "Ranní Džbán");
    await fill(organizer, "Název místa", "Koupaliště Džbán");
    await press(organizer, "Vybrat na mapě");
    await organizer.getByLabel("Mapa pro výběr místa").click();
    await press(organizer, "Použít toto místo");
    await organizer.getByRole("radio", { name: "Se schválením" }).click();
    await organizer
      .getByRole("switch", { name: "Zobrazit ve vyhledávání" })
      .click();
    await press(organizer, "Vytvořit aktivitu");
  });

  const jana = await openPhone({ link: await invite(organizer, page) });

  await test.step("Jana follows the invitation, registers and applies", async () => {
    await register(jana, {
      name: "Jana Nováková",
      email: "jana@example.com",
      birthDate: "1988-04-12",
    });
    await press(jana, "Požádat o členství");
    await expect(text(jana, "Žádost čeká na schválení")).toBeVisible();
  });

  await test.step("the organizer approves her", async () => {
    await organizer.reload();
    await press(organizer, GROUP, /^Členové/, "Schválit: Jana Nováková");
    await expect(button(organizer, /Jana Nováková.*Členem od/)).toBeVisible();
  });

  await test.step("the organizer sends a notice", async () => {
    await organizer.reload();
    await press(organizer, GROUP, "Oznámení", "Napsat oznámení");
    await fill(organizer, "Nadpis", "Čelovky s sebou");
    await fill(organizer, "Text", "U vody nesvítí lampy.");
    await press(organizer, "Odeslat všem členům");
    await expect(
      organizer.getByRole("heading", { name: "Čelovky s sebou" }),
    ).toBeVisible();
  });

  await test.step("Jana, still signed in after a relaunch, reads it", async () => {
    await jana.goto(server.url);
    await press(jana, /^Ranní Džbán.*1\soznámení/, /^Oznámení/);
    await expect(text(jana, "U vody nesvítí lampy.")).toBeVisible();
  });
});
