import { makeClient } from "@lednacek/dev/testing/client";
import { registerPerson, TEST_PASSWORD } from "@lednacek/dev/testing/people";
import { expect, it } from "vitest";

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
