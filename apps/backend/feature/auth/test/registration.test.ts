import { makeClient } from "@lednacek/dev/testing/client";
import { registerPerson } from "@lednacek/dev/testing/people";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";
import { tablesHolding } from "../../../test/tablesHolding";

const server = serverForTests();

function register(changes = {}) {
  return makeClient(server).post("/auth/register", {
    displayName: "Anna Nová",
    birthDate: "1988-04-12",
    email: "anna@example.com",
    password: "studena-voda",
    ...changes,
  });
}

const NINTH_BIRTHDAY_TOMORROW = {
  birthDate: "2018-01-10",
  guardianContact: "mama@example.com",
};

it("refuses a child on the day before the 9th birthday", async () => {
  const reply = await register(NINTH_BIRTHDAY_TOMORROW);

  expect(reply.body.fields).toEqual({
    birthDate: "Na Ledňáčka je ještě brzy. Účet zatím založit nemůžeme.",
  });
});

it("stores nothing of a child under 9", async () => {
  await register(NINTH_BIRTHDAY_TOMORROW);

  expect(
    await tablesHolding(server, ["Anna", "example.com", "register:"]),
  ).toEqual([]);
});

it("counts a birthday from midnight in Prague", async () => {
  await server.setClock("2027-01-09T23:00:00Z");

  const reply = await register(NINTH_BIRTHDAY_TOMORROW);

  expect(reply.body.user.status).toBe("pendingGuardian");
});

it("refuses a birth date in the future", async () => {
  const reply = await register({ birthDate: "2088-04-12" });

  expect(reply.body.fields.birthDate).toContain("budoucnosti");
});

it("asks a fifteen-year-old for a guardian's address", async () => {
  const reply = await register({ birthDate: "2011-01-10" });

  expect(reply.body.fields).toEqual({
    guardianContact: "Zadejte e-mail rodiče nebo jiného zákonného zástupce.",
  });
});

it.each([" Anna@Example.com", "anna+mama@example.com"])(
  "takes %s for the child's own address",
  async (guardianContact) => {
    const reply = await register({ birthDate: "2014-06-01", guardianContact });

    expect(reply.body.fields.guardianContact).toContain("váš vlastní e-mail");
  },
);

it("keeps no guardian's address for a sixteen-year-old", async () => {
  const reply = await register({
    birthDate: "2011-01-09",
    guardianContact: "mama@example.com",
  });

  expect(reply.body.user.status).toBe("active");
  expect(await tablesHolding(server, ["mama@example.com"])).toEqual([]);
});

it("refuses an address that is taken", async () => {
  await registerPerson(server, { email: "anna@example.com" });

  expect((await register()).body.fields.email).toContain("už existuje");
});

it("makes one account of two registrations sent at once", async () => {
  const replies = await Promise.all([register(), register()]);

  expect(replies.map((reply) => reply.status).sort()).toEqual([201, 422]);
});

it("stores neither the password nor the token", async () => {
  const { body } = await register();

  expect(await tablesHolding(server, ["studena-voda", body.token])).toEqual([]);
});
