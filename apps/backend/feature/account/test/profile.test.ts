import { registerChild } from "@lednacek/dev/testing/guardians";
import { registerPerson } from "@lednacek/dev/testing/people";
import { expect, it } from "vitest";

import { BLOCKED, changeUser } from "../../../test/changeUser";
import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

it("changes the name, tidied", async () => {
  const person = await registerPerson(server);

  await person.patch("/me", { displayName: "  Jana   Malá " });

  expect((await person.get("/me")).body.displayName).toBe("Jana Malá");
});

it("refuses a name of one letter", async () => {
  const person = await registerPerson(server);

  const reply = await person.patch("/me", { displayName: "J" });

  expect(reply.body.fields).toEqual({
    displayName: "Napište alespoň 2 znaky.",
  });
});

it("turns one notification off and leaves the others", async () => {
  const person = await registerPerson(server);

  const reply = await person.patch("/me", { notifyReminders: false });

  expect(reply.body).toMatchObject({
    notifyReminders: false,
    notifyNotices: true,
  });
});

it("lets a child change neither the birth date nor the status", async () => {
  const child = await registerChild(server);

  const reply = await child.patch("/me", {
    birthDate: "1988-04-12",
    status: "active",
  });

  expect(reply.body).toMatchObject({
    birthDate: "2014-06-01",
    status: "pendingGuardian",
  });
});

it("tells a blocked user why everything else is refused", async () => {
  const person = await registerPerson(server);
  await changeUser(server, person, BLOCKED);

  expect(await person.get("/home")).toMatchObject({
    status: 403,
    body: { code: "blocked" },
  });
});
