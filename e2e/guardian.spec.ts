import { createClub } from "@lednacek/dev/testing/clubs";
import { GUARDIAN } from "@lednacek/dev/testing/guardians";
import { mailedPath } from "@lednacek/dev/testing/mails";
import { expect } from "@playwright/test";

import { button, press, text } from "./support/gestures";
import { test } from "./support/journey";
import { register } from "./support/register";

test("a child is a member for as long as their guardian approves", async ({
  server,
  openPhone,
  page,
}) => {
  await createClub(server);
  const child = await openPhone();
  const pageTitle = page.getByRole("heading", { level: 1 });

  await test.step("a twelve-year-old registers and has to wait", async () => {
    await register(child, {
      name: "Matěj Horák",
      email: "matej@example.com",
      birthDate: "2014-06-01",
      guardian: GUARDIAN,
    });
    await expect(text(child, "Čekáme na souhlas zástupce")).toBeVisible();
  });

  await test.step("the guardian approves from the mail's link", async () => {
    await page.goto(server.url + (await mailedPath(server, GUARDIAN)));
    await expect(text(page, "Matěj Horák")).toBeVisible();
    await press(page, "Souhlasím");
    await expect(pageTitle).toContainText("souhlas platí");
  });

  await test.step("the child joins a club", async () => {
    await press(child, "Objevit aktivity", /Otužilci Braník/, "Přidat se");
    await expect(button(child, "Potvrdit účast")).toBeVisible();
  });

  await test.step("the guardian withdraws, and the child waits again", async () => {
    await page.goto(server.url + (await mailedPath(server, GUARDIAN)));
    await press(page, "Odvolat souhlas");
    await expect(pageTitle).toHaveText("Souhlas je odvolaný");
    await child.reload();
    await expect(text(child, "Zástupce odvolal souhlas")).toBeVisible();
  });
});
