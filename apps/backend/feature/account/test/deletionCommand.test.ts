import { registerChild } from "@lednacek/dev/testing/guardians";
import { registerPerson } from "@lednacek/dev/testing/people";
import { expect, it } from "vitest";

import { changeUser } from "../../../test/changeUser";
import { runScript } from "../../../test/runScript";
import { serverForTests } from "../../../test/serverForTests";
import { tablesHolding } from "../../../test/tablesHolding";

const server = serverForTests();

const runCommand = (...words) => runScript(server, "deleteAccount.ts", words);

it("deletes the account at an address, however it is typed", async () => {
  const person = await registerPerson(server, { email: "jana@example.com" });

  runCommand("Jana@Example.com", "--confirm");

  expect(await tablesHolding(server, [person.id, person.email])).toEqual([]);
});

it("deletes nothing until the operator confirms", async () => {
  const person = await registerPerson(server);

  const { stdout } = runCommand(person.email);

  expect(stdout).toContain("Nothing has changed.");
  expect((await person.get("/me")).status).toBe(200);
});

it("names the guardian who may ask for a child", async () => {
  const child = await registerChild(server);
  // The command goes by the real date.
  const birthDate = `${new Date().getFullYear() - 12}-01-01`;
  await changeUser(server, child, { birthDate });

  expect(runCommand(child.email).stdout).toContain(
    "Guardian: maminka@example.com",
  );
});

it("fails for an address that has no account", () => {
  expect(runCommand("nikdo@example.com", "--confirm")).toMatchObject({
    status: 1,
    stderr: expect.stringContaining("No account has the address"),
  });
});
