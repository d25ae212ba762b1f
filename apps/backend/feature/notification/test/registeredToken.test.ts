import { makeClient } from "@lednacek/dev/testing/client";
import { registerPerson, TEST_PASSWORD } from "@lednacek/dev/testing/people";
import { registerPhones } from "@lednacek/dev/testing/phones";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

const pushTokenOf = async (client) => (await client.get("/me")).body.pushToken;

it("tells a sign-in the token that it has registered", async () => {
  const person = await registerPerson(server);

  await registerPhones({ phone: person });

  expect(await pushTokenOf(person)).toBe("phone");
});

it("tells a user's other sign-in of no token", async () => {
  const person = await registerPerson(server);
  await registerPhones({ phone: person });

  const { body } = await makeClient(server).post("/auth/login", {
    email: person.email,
    password: TEST_PASSWORD,
  });

  expect(await pushTokenOf(makeClient(server, body.token))).toBeNull();
});

it("tells of no token once somebody else has registered it", async () => {
  const parent = await registerPerson(server);
  await registerPhones({ familyPhone: parent });

  await registerPhones({ familyPhone: await registerPerson(server) });

  expect(await pushTokenOf(parent)).toBeNull();
});
