import { mailedPath } from "@lednacek/dev/testing/mails";
import { registerPerson } from "@lednacek/dev/testing/people";
import { expect } from "@playwright/test";

import { fill, press } from "./support/gestures";
import { test } from "./support/journey";

test("somebody without the app deletes their account in a browser", async ({
  server,
  page,
}) => {
  const person = await registerPerson(server);

  await page.goto(`${server.url}/privacy`);
  await page.getByRole("link", { name: "Smazání účtu" }).click();
  await fill(page, "E-mail účtu", person.email);
  await press(page, "Poslat odkaz");
  await expect(page.getByRole("heading")).toHaveText("Podívejte se do pošty");

  await page.goto(server.url + (await mailedPath(server, person.email)));
  await press(page, "Smazat účet natrvalo");

  await expect(page.getByRole("heading")).toHaveText("Účet je smazaný");
  expect((await person.get("/me")).status).toBe(401);
});
