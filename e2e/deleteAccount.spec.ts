import { mailedPath } from "@lednacek/dev/testing/mails";
import { registerPerson } from "@lednacek/dev/testing/people";
import { expect } from "@playwright/test";

import { test } from "./support/journey";

test("somebody without the app deletes their account in a browser", async ({
  server,
  page,
}) => {
  const person = await registerPerson(server);

  await page.goto(`${server.url}/privacy`);
  await page.getByRole("link", { name: "Smazání účtu" }).click();
  await page.getByLabel("E-mail účtu").fill(person.email);
  await page.getByRole("button", { name: "Poslat odkaz" }).click();
  await expect(page.getByRole("heading")).toHaveText("Podívejte se do pošty");

  await page.goto(server.url + (await mailedPath(server, person.email)));
  await page.getByRole("button", { name: "Smazat účet natrvalo" }).click();

  await expect(page.getByRole("heading")).toHaveText("Účet je smazaný");
  expect((await person.get("/me")).status).toBe(401);
});
