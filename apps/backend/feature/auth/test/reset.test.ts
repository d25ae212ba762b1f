import { makeClient } from "@lednacek/dev/testing/client";
import { mailedCode } from "@lednacek/dev/testing/mails";
import { registerPerson, TEST_PASSWORD } from "@lednacek/dev/testing/people";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();
const visitor = makeClient(server);
const email = "jana@example.com";

async function askForCode() {
  await visitor.post("/auth/reset", { email });
  return mailedCode(server, email);
}

async function forgetfulPerson() {
  const person = await registerPerson(server, { email });
  return { person, code: await askForCode() };
}

const resetWith = (code) =>
  visitor.post("/auth/reset/confirm", { email, code, password: "nove-heslo" });
const signInWith = (password) =>
  visitor.post("/auth/login", { email, password });

function guessWrong(code, times) {
  const wrong = code === "0000 0000" ? "1111 1111" : "0000 0000";
  return Promise.all(Array.from({ length: times }, () => resetWith(wrong)));
}

it("replaces the password for the code as it stands in the mail", async () => {
  const { code } = await forgetfulPerson();

  await resetWith(code);

  expect((await signInWith("nove-heslo")).status).toBe(200);
  expect((await signInWith(TEST_PASSWORD)).status).toBe(422);
});

it("signs the user in at once", async () => {
  const { code } = await forgetfulPerson();

  const { body } = await resetWith(code);

  expect((await makeClient(server, body.token).get("/me")).status).toBe(200);
});

it("ends every earlier sign-in", async () => {
  const { person, code } = await forgetfulPerson();

  await resetWith(code);

  expect((await person.get("/me")).status).toBe(401);
});

it("takes a code only once, even when it is sent twice at once", async () => {
  const { code } = await forgetfulPerson();

  const replies = await Promise.all([resetWith(code), resetWith(code)]);

  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 422]);
});

it.each([
  ["2027-01-09T09:09:59+01:00", 200],
  ["2027-01-09T09:10:00+01:00", 422],
])("at %s, answers a code from 8:10 with %i", async (time, status) => {
  const { code } = await forgetfulPerson();

  await server.setClock(time);

  expect((await resetWith(code)).status).toBe(status);
});

it.each([
  [4, 200],
  [5, 422],
])(
  "after %i wrong tries, answers the right code with %i",
  async (tries, status) => {
    const { code } = await forgetfulPerson();

    await guessWrong(code, tries);

    expect((await resetWith(code)).status).toBe(status);
  },
);

it("voids a code when a newer one is sent", async () => {
  const { code } = await forgetfulPerson();

  await askForCode();

  expect((await resetWith(code)).body.fields.code).toContain("Kód nesouhlasí");
});

it("gives an unknown address the same reply", async () => {
  await registerPerson(server, { email });

  const unknown = await visitor.post("/auth/reset", {
    email: "nikdo@example.com",
  });

  expect(unknown).toEqual(await visitor.post("/auth/reset", { email }));
});

it("mails nothing to an unknown address", async () => {
  await visitor.post("/auth/reset", { email });

  expect(await server.mails()).toEqual([]);
});
