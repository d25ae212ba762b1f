import { makeClient } from "@lednacek/dev/testing/client";
import { createClub } from "@lednacek/dev/testing/clubs";
import { mailedPath, submitPage } from "@lednacek/dev/testing/mails";
import { registerPerson } from "@lednacek/dev/testing/people";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();
const browser = makeClient(server);

const askForLink = (email) => submitPage(server, "/delete-account", { email });

async function linkOf({ email }) {
  await askForLink(email);
  return mailedPath(server, email);
}

it("deletes the account when the button behind the mailed link is pressed", async () => {
  const person = await registerPerson(server);

  await submitPage(server, await linkOf(person));

  expect((await person.get("/me")).status).toBe(401);
});

it("deletes nothing when the link is only opened", async () => {
  const person = await registerPerson(server);

  await browser.get(await linkOf(person));

  expect((await person.get("/me")).status).toBe(200);
});

it("deletes nothing by a link that is an hour old", async () => {
  const person = await registerPerson(server);
  const link = await linkOf(person);
  await server.setClock("2027-01-09T09:10:00+01:00");

  await submitPage(server, link);

  expect((await person.get("/me")).status).toBe(200);
});

it("shows an owner what becomes of their activities", async () => {
  const { owner } = await createClub(server);

  const page = await browser.get(await linkOf(owner));

  expect(page.text).toMatch(/Otužilci Braník.*Přejde do archivu/);
});

it("does not tell whether an address has an account", async () => {
  const withoutAccount = await askForLink("jana@example.com");

  await registerPerson(server, { email: "jana@example.com" });

  expect(await askForLink("jana@example.com")).toEqual(withoutAccount);
});

it("shows a mistyped address again with its error", async () => {
  expect((await askForLink("jana@")).text).toMatch(
    /value="jana@".*Zadejte e-mail/,
  );
});

it("says in the form when too many links were asked for", async () => {
  await Promise.all(
    Array.from({ length: 5 }, () => askForLink("jana@example.com")),
  );

  expect(await askForLink("jana@example.com")).toEqual({
    status: 429,
    text: expect.stringMatching(/<form.*Příliš mnoho pokusů/),
  });
});
