import { makeClient } from "@lednacek/dev/testing/client";
import { registerPerson } from "@lednacek/dev/testing/people";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";
import { tablesHolding } from "../../../test/tablesHolding";

const server = serverForTests();
const ADULT = { displayName: "Anna", birthDate: "1988-04-12" };

function signInWithGoogle(profile = {}, identity = {}) {
  const idToken = JSON.stringify({
    subject: "108",
    email: "anna@example.com",
    name: "Anna Nová",
    ...identity,
  });
  return makeClient(server).post("/auth/google", { idToken, ...profile });
}

it("asks a new Google user for a profile and suggests their name", async () => {
  expect((await signInWithGoogle()).body).toEqual({
    needsProfile: true,
    displayName: "Anna Nová",
  });
});

it("registers a Google user who gives a name and birth date", async () => {
  const { body } = await signInWithGoogle(ADULT);

  const me = await makeClient(server, body.token).get("/me");

  expect(me.body).toMatchObject({
    displayName: "Anna",
    email: "anna@example.com",
    status: "active",
  });
});

it("knows a Google user again after their address has changed", async () => {
  const first = await signInWithGoogle(ADULT);

  const later = await signInWithGoogle({}, { email: "nova@example.com" });

  expect(later.body.user.id).toBe(first.body.user.id);
});

it("makes a child with Google wait for a guardian", async () => {
  const reply = await signInWithGoogle({
    displayName: "Anna",
    birthDate: "2014-06-01",
    guardianContact: "mama@example.com",
  });

  expect(reply.body.user.status).toBe("pendingGuardian");
  expect(await server.mails()).toMatchObject([{ to: "mama@example.com" }]);
});

it("stores nothing of a Google user under 9", async () => {
  const reply = await signInWithGoogle({
    displayName: "Anna",
    birthDate: "2020-06-01",
  });

  expect(reply.status).toBe(422);
  expect(await tablesHolding(server, ["anna@example.com"])).toEqual([]);
});

it("never joins Google to a password account with the same address", async () => {
  await registerPerson(server, { email: "anna@example.com" });

  const reply = await signInWithGoogle(ADULT, { email: "Anna@example.com" });

  expect(reply).toMatchObject({ status: 422, body: { code: "usePassword" } });
});

it("refuses a bad Google token without a 401", async () => {
  const reply = await signInWithGoogle({ idToken: "nonsense" });

  expect(reply).toMatchObject({ status: 422, body: { code: "googleRefused" } });
});

it("answers 503 while Google is out", async () => {
  server.replace({
    googleVerifier: { verify: async () => ({ outcome: "unavailable" }) },
  });

  expect((await signInWithGoogle()).status).toBe(503);
});

it("accepts no password for an account that has none", async () => {
  await signInWithGoogle(ADULT);

  const reply = await makeClient(server).post("/auth/login", {
    email: "anna@example.com",
    password: "cokoli",
  });

  expect(reply.status).toBe(422);
});
