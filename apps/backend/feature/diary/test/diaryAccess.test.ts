import { checkIn, createClub } from "@lednacek/dev/testing/clubs";
import {
  addEntry,
  entriesOf,
  entryFields,
  registerDiarist,
} from "@lednacek/dev/testing/diary";
import { type Person, registerPerson } from "@lednacek/dev/testing/people";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

const statusOf = async (person: Person) => (await person.get("/diary")).body;

const WRITES: [
  string,
  (person: Person, id: string) => ReturnType<Person["get"]>,
][] = [
  [
    "saving again",
    (person, id) =>
      person.post("/diary/entries", entryFields({ id, waterC: 9 })),
  ],
  [
    "editing",
    (person, id) =>
      person.put(`/diary/entries/${id}`, entryFields({ waterC: 9 })),
  ],
  ["deleting", (person, id) => person.delete(`/diary/entries/${id}`)],
];

it("refuses an entry from somebody in no activity", async () => {
  const person = await registerPerson(server);

  expect(await person.post("/diary/entries", entryFields())).toMatchObject({
    status: 403,
    body: { code: "diaryLocked" },
  });
});

it.each([
  ["open", "a member of a cold-water activity", {}],
  [
    "locked",
    "a member of a running group",
    { kind: "other", kindLabel: "Běh" },
  ],
  ["locked", "somebody who waits for approval", { visibility: "approval" }],
])("is %s for %s", async (access, _who, activityChanges) => {
  const { member } = await createClub(server, activityChanges);

  expect(await statusOf(member)).toMatchObject({ access });
});

it("stays readable after leaving, the last attendance included", async () => {
  const { member, activity, session } = await createClub(server);
  await Promise.all(Array.from({ length: 12 }, () => addEntry(member)));
  await checkIn(member, session);

  await member.post(`/activities/${activity.id}/leave`);

  expect(await statusOf(member)).toMatchObject({ access: "readOnly" });
  expect(await entriesOf(member)).toHaveLength(13);
});

it.each(WRITES)("refuses %s in a read-only diary", async (_name, write) => {
  const { member, activity } = await createClub(server);
  const entry = await addEntry(member);
  await member.post(`/activities/${activity.id}/leave`);

  expect((await write(member, entry.id)).status).toBe(403);
  expect(await entriesOf(member)).toEqual([entry]);
});

it.each(WRITES)(
  "answers 404 to %s of another user's entry",
  async (_name, write) => {
    const { owner, member } = await createClub(server);
    const entry = await addEntry(member);

    expect((await write(owner, entry.id)).status).toBe(404);
    expect(await entriesOf(member)).toEqual([entry]);
  },
);

it("shows an entry to nobody but its author", async () => {
  const { owner, member } = await createClub(server);
  const entry = await addEntry(member);

  expect((await owner.get(`/diary/entries/${entry.id}`)).status).toBe(404);
  expect(await entriesOf(owner)).toEqual([]);
});

it.each(WRITES)("has a new revision after %s", async (_name, write) => {
  const diarist = await registerDiarist(server);
  const entry = await addEntry(diarist);
  await addEntry(diarist);
  const { revision } = await statusOf(diarist);

  await server.setClock("2027-01-09T08:11:00+01:00");
  await write(diarist, entry.id);

  expect((await statusOf(diarist)).revision).not.toBe(revision);
});

it("remembers who has read the safety note", async () => {
  const { owner, member } = await createClub(server);

  await member.post("/diary/safety-note/read");

  expect(await statusOf(member)).toMatchObject({ safetyNoteRead: true });
  expect(await statusOf(owner)).toMatchObject({ safetyNoteRead: false });
});
