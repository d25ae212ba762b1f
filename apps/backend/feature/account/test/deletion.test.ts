import { recordPresence } from "@lednacek/dev/testing/attendance";
import { bodyOf, makeClient } from "@lednacek/dev/testing/client";
import { checkIn, createClub } from "@lednacek/dev/testing/clubs";
import { addEntry, entriesOf } from "@lednacek/dev/testing/diary";
import { GUARDIAN, registerChild } from "@lednacek/dev/testing/guardians";
import { submitPage } from "@lednacek/dev/testing/mails";
import { registerPerson } from "@lednacek/dev/testing/people";
import { expect, it } from "vitest";

import { hashToken } from "../../../secretToken";
import { BLOCKED, changeUser } from "../../../test/changeUser";
import { serverForTests } from "../../../test/serverForTests";
import { tablesHolding } from "../../../test/tablesHolding";
import { addPhoto } from "../../photo/test/photoFiles";

const server = serverForTests();
const { database } = server.dependencies;

function tracesOf({ id, email }, ...more) {
  return [id, email, hashToken(id), hashToken(email), ...more];
}

async function personWhoUsedEverything() {
  const { owner, activity, member, session } = await createClub(server);
  const inActivity = `/activities/${activity.id}`;
  await checkIn(owner, session);
  const [imported] = await entriesOf(owner);
  await recordPresence(owner, session, member);
  await addEntry(owner, { photoIds: [await addPhoto(owner)] });
  await submitPage(server, "/delete-account", { email: owner.email });
  await Promise.all(
    [
      owner.delete(`/diary/entries/${imported.id}`),
      owner.post("/diary/safety-note/read"),
      owner.put("/me/push-token", { token: "phone", platform: "ios" }),
      owner.put(`${inActivity}/calendar/subscription`),
      owner.post(`${inActivity}/notices`, { title: "Sraz", body: "U schodů" }),
      owner.post(`${inActivity}/reports`, {
        subject: "member",
        subjectId: member.id,
        reason: "spam",
      }),
      member.post(`${inActivity}/reports`, {
        subject: "member",
        subjectId: owner.id,
        reason: "spam",
      }),
      makeClient(server).post("/auth/reset", { email: owner.email }),
    ].map(bodyOf),
  );
  return owner;
}

it("leaves nothing of the user in any table", async () => {
  const person = await personWhoUsedEverything();

  await person.delete("/me");

  expect(await tablesHolding(server, tracesOf(person, "Horáková"))).toEqual([]);
});

// If this fails for a new table, let `personWhoUsedEverything` use it.
it("is tried on a person with a row in each table that names users", async () => {
  const person = await personWhoUsedEverything();

  const { rows } = await database.execute(`
    select conrelid::regclass::text as name from pg_constraint where confrelid = 'users'::regclass
    union
    select table_name from information_schema.columns
    where table_schema = 'public' and column_name ~ 'user_id|email'`);

  expect(await tablesHolding(server, tracesOf(person))).toEqual(
    expect.arrayContaining(rows.map((row) => row.name)),
  );
});

it("leaves nothing of a waiting child, nor their guardian's address", async () => {
  const child = await registerChild(server);
  await child.post("/me/guardian/resend");

  await child.delete("/me");

  expect(
    await tablesHolding(server, tracesOf(child, "Matěj", GUARDIAN)),
  ).toEqual([]);
});

it("still sends the guardian a sibling's request", async () => {
  const child = await registerChild(server);
  await registerChild(server, { displayName: "Ema Horáková" });

  await child.delete("/me");

  expect(await server.mails()).toMatchObject([
    { text: expect.stringContaining("Ema Horáková") },
  ]);
});

it("frees the address for a new account", async () => {
  const person = await registerPerson(server);

  await person.delete("/me");

  await expect(
    registerPerson(server, { email: person.email }),
  ).resolves.toMatchObject({ email: person.email });
});

it("lets a blocked user delete their account", async () => {
  const person = await registerPerson(server);
  await changeUser(server, person, BLOCKED);

  await person.delete("/me");

  expect((await person.get("/me")).status).toBe(401);
});
