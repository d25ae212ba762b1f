import { createServer } from "node:net";

import { makeClient } from "@lednacek/dev/testing/client";
import { registerPerson, TEST_PASSWORD } from "@lednacek/dev/testing/people";
import { expect, it } from "vitest";

import { connect } from "../../../infra/database/database";
import { listenForTest } from "../../../infra/test/localServer";
import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();
const visitor = makeClient(server);

it("signs in whatever the letter case and spaces of the address", async () => {
  await registerPerson(server, { email: "jana@example.com" });

  const reply = await visitor.post("/auth/login", {
    email: " Jana@Example.com ",
    password: TEST_PASSWORD,
  });

  expect(reply.body.user.email).toBe("jana@example.com");
});

it("treats a wrong password as a form error", async () => {
  const { email } = await registerPerson(server);

  const reply = await visitor.post("/auth/login", {
    email,
    password: "tepla-voda",
  });

  expect(reply).toMatchObject({
    status: 422,
    body: { fields: { password: "E-mail nebo heslo nesouhlasí." } },
  });
});

it("refuses a token after its sign-out", async () => {
  const person = await registerPerson(server);

  await person.post("/auth/logout");

  expect((await person.get("/me")).status).toBe(401);
});

it("answers an unknown address as it does a wrong password", async () => {
  const reply = await visitor.post("/auth/login", {
    email: "nikdo@example.com",
    password: TEST_PASSWORD,
  });

  expect(reply.body.fields).toEqual({
    password: "E-mail nebo heslo nesouhlasí.",
  });
});

it("keeps a sign-in for a year from its last use", async () => {
  const person = await registerPerson(server);
  await server.setClock("2027-12-01T08:00:00+01:00");
  await person.get("/me");

  await server.setClock("2028-11-30T08:00:00+01:00");

  expect((await person.get("/me")).status).toBe(200);
});

it("ends a sign-in that went unused for over a year", async () => {
  const person = await registerPerson(server);

  await server.setClock("2028-01-11T08:00:00+01:00");

  expect((await person.get("/me")).status).toBe(401);
});

it("answers 503, not 401, while the database is out", async () => {
  const person = await registerPerson(server);
  const address = await listenForTest(
    createServer((socket) => socket.destroy()),
  );
  server.replace({
    database: connect(
      `postgres://app@${address}/app`,
      server.dependencies.logger,
    ),
  });

  expect((await person.get("/me")).status).toBe(503);
});

it("logs no address, password or token", async () => {
  const { email, token } = await registerPerson(server);

  await visitor.post("/auth/login", { email, password: TEST_PASSWORD });

  expect(server.logLines.join()).not.toMatch(
    new RegExp(`${email}|${TEST_PASSWORD}|${token}`),
  );
});
