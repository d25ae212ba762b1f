import { bodyOf } from "@lednacek/dev/testing/client";
import { entriesOf } from "@lednacek/dev/testing/diary";
import type { Person } from "@lednacek/dev/testing/people";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";
import { importedDraft } from "./importedDraft";

const server = serverForTests();

const recheck = async (member: Person) =>
  (await member.post("/diary/recheck")).body;

/** The API keeps a diary in step with attendance, so only the database can put it out of step. */
const emptyTable = (table: string) =>
  server.dependencies.database.execute(`delete from ${table}`);

it("adds an entry for a missing attendance", async () => {
  const { member } = await importedDraft(server);
  await emptyTable("diary_entries");

  expect(await recheck(member)).toEqual({ added: 1, removed: 0 });
  expect(await entriesOf(member)).toMatchObject([
    { placeName: "Branická pláž" },
  ]);
});

it("never overwrites an edited entry", async () => {
  const { member, editDraft } = await importedDraft(server);
  const { body: edited } = await editDraft({
    waterC: 4.5,
    placeName: "U schodů",
    at: "2027-01-09T08:20",
  });

  expect(await recheck(member)).toEqual({ added: 0, removed: 0 });
  expect(await entriesOf(member)).toEqual([edited]);
});

it("deletes a draft whose attendance is gone", async () => {
  const { member } = await importedDraft(server);
  await emptyTable("attendances");

  expect(await recheck(member)).toEqual({ added: 0, removed: 1 });
  expect(await entriesOf(member)).toEqual([]);
});

it("keeps an edited entry whose attendance is gone", async () => {
  const { member, editDraft } = await importedDraft(server);
  await editDraft({ waterC: 4.5 });
  await emptyTable("attendances");

  await recheck(member);

  expect(await entriesOf(member)).toMatchObject([{ waterC: 4.5 }]);
});

it("makes one entry from imports at the same moment", async () => {
  const { member } = await importedDraft(server);
  await emptyTable("diary_entries");

  const results = await Promise.all([
    recheck(member),
    recheck(member),
    recheck(member),
  ]);

  expect(results.map((result) => result.added).sort()).toEqual([0, 0, 1]);
  expect(await entriesOf(member)).toHaveLength(1);
});

it("leaves a deleted import deleted", async () => {
  const { member, deleteDraft } = await importedDraft(server);
  await deleteDraft();

  await recheck(member);

  expect(await entriesOf(member)).toEqual([]);
});

it("keeps the attendance of a deleted import", async () => {
  const { member, activity, deleteDraft } = await importedDraft(server);
  await deleteDraft();

  await recheck(member);

  const { body: detail } = await member.get(`/activities/${activity.id}`);
  expect(detail.nextSessions[0].attended).toBe(true);
});

it("keeps a draft when its activity is deleted", async () => {
  const { member, draft } = await importedDraft(server);
  await emptyTable("activities");

  await recheck(member);

  expect(await entriesOf(member)).toEqual([draft]);
});

it("keeps a draft when the activity's owner deletes their account", async () => {
  const { owner, member, draft } = await importedDraft(server);
  await bodyOf(owner.delete("/me"));

  await recheck(member);

  expect(await entriesOf(member)).toEqual([draft]);
});
