import {
  cancelSession,
  recordPresence,
} from "@lednacek/dev/testing/attendance";
import {
  activityFields,
  checkIn,
  createClub,
} from "@lednacek/dev/testing/clubs";
import { entriesOf } from "@lednacek/dev/testing/diary";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";
import { addPhoto } from "../../photo/test/photoFiles";
import { importedDraft } from "./importedDraft";

const server = serverForTests();

it("makes a draft swim with the session's start and place from a check-in", async () => {
  const { draft } = await importedDraft(server);

  expect(draft).toMatchObject({
    type: "outdoorSwim",
    at: "2027-01-09T08:00:00+01:00",
    placeName: "Branická pláž",
    source: "attendance",
    attendanceId: expect.any(String),
    userEdited: false,
  });
});

it("imports nothing from a running group", async () => {
  const { member, session } = await createClub(server, {
    kind: "other",
    kindLabel: "Běh",
  });

  await checkIn(member, session);

  expect(await entriesOf(member)).toEqual([]);
});

it("finds only a user's own entry by its session", async () => {
  const { owner, member, session, draft } = await importedDraft(server);

  expect((await member.get(`/diary/imports/${session.id}`)).body).toEqual(
    draft,
  );
  expect((await owner.get(`/diary/imports/${session.id}`)).status).toBe(404);
});

it("stays a draft when saved unchanged, whatever the app claims", async () => {
  const { editDraft } = await importedDraft(server);

  const reply = await editDraft({ at: "2027-01-09T08:00", userEdited: true });

  expect(reply.body.userEdited).toBe(false);
});

it("is a draft no longer once it has a photo", async () => {
  const { member, editDraft } = await importedDraft(server);

  const reply = await editDraft({ photoIds: [await addPhoto(member)] });

  expect(reply.body.userEdited).toBe(true);
});

it("keeps the place as it was named on the day", async () => {
  const { owner, member, activity, draft } = await importedDraft(server);

  const renamed = await owner.put(
    `/activities/${activity.id}`,
    activityFields({ placeName: "Žluté lázně" }),
  );

  expect(renamed.status).toBe(200);
  expect(await entriesOf(member)).toEqual([draft]);
});

it("keeps the entry of a session that is cancelled afterwards", async () => {
  const { owner, member, session, draft } = await importedDraft(server);

  await cancelSession(owner, session);
  await member.post("/diary/recheck");

  expect(await entriesOf(member)).toEqual([draft]);
});

it("removes a draft together with its attendance", async () => {
  const { owner, member, session } = await importedDraft(server);

  await owner.delete(`/sessions/${session.id}/attendances/${member.id}`);

  expect(await entriesOf(member)).toEqual([]);
});

it.each([
  ["a draft", {}],
  ["an edited entry", { note: "Mlha" }],
])(
  "leaves %s single when presence is removed and recorded again",
  async (_name, changes) => {
    const { owner, member, session, editDraft } = await importedDraft(server);
    await editDraft(changes);

    await owner.delete(`/sessions/${session.id}/attendances/${member.id}`);
    await recordPresence(owner, session, member);

    expect(await entriesOf(member)).toMatchObject([changes]);
  },
);

it("puts the session's water temperature into a draft", async () => {
  const { owner, member, session } = await importedDraft(server);

  await owner.put(`/sessions/${session.id}/water`, { waterC: 2.8 });

  expect(await entriesOf(member)).toMatchObject([
    { waterC: 2.8, userEdited: false },
  ]);
});

it("gives the water temperature also to a check-in at the same moment", async () => {
  const { owner, member, session } = await createClub(server);

  await Promise.all([
    owner.put(`/sessions/${session.id}/water`, { waterC: 2.8 }),
    checkIn(member, session),
  ]);

  expect(await entriesOf(member)).toMatchObject([{ waterC: 2.8 }]);
});

it("never puts the session's water temperature into an edited entry", async () => {
  const { owner, member, session, editDraft } = await importedDraft(server);
  await editDraft({ note: "Mlha" });

  await owner.put(`/sessions/${session.id}/water`, { waterC: 2.8 });

  expect(await entriesOf(member)).toMatchObject([{ waterC: null }]);
});
