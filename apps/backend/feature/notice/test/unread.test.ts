import type { Client } from "@lednacek/dev/testing/client";
import { addMember, createClub } from "@lednacek/dev/testing/clubs";
import { sendNotice } from "@lednacek/dev/testing/members";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

const markRead = (
  member: Client,
  activity: { id: string },
  notice: { id: string },
) =>
  member.post(`/activities/${activity.id}/notices/read`, {
    noticeId: notice.id,
  });

async function unreadOnHome(member: Client) {
  return (await member.get("/home")).body.activities[0].unreadNotices;
}

it("leaves unread only what came after the notice that was read", async () => {
  const { owner, member, activity } = await createClub(server);
  await sendNotice(owner, activity);
  const second = await sendNotice(owner, activity);
  await sendNotice(owner, activity);

  await markRead(member, activity, second);

  expect(await unreadOnHome(member)).toBe(1);
});

it("keeps each member's count apart", async () => {
  const { owner, member, activity } = await createClub(server);
  const other = await addMember(server, activity);

  await markRead(member, activity, await sendNotice(owner, activity));

  expect(await unreadOnHome(other)).toBe(1);
});

it("does not make a notice unread again when an older one is marked", async () => {
  const { owner, member, activity } = await createClub(server);
  const older = await sendNotice(owner, activity);
  await markRead(member, activity, await sendNotice(owner, activity));

  await markRead(member, activity, older);

  expect(await unreadOnHome(member)).toBe(0);
});

it("does not count the author's own notice", async () => {
  const { owner, activity } = await createClub(server);

  await sendNotice(owner, activity);

  expect(await unreadOnHome(owner)).toBe(0);
});

it("does not count notices from before a member joined", async () => {
  const { owner, activity } = await createClub(server);
  await sendNotice(owner, activity);

  const newcomer = await addMember(server, activity);

  expect(await unreadOnHome(newcomer)).toBe(0);
});

it("counts nothing for an applicant", async () => {
  const { owner, member, activity } = await createClub(server, {
    visibility: "approval",
  });

  await sendNotice(owner, activity);

  expect(await unreadOnHome(member)).toBe(0);
});
