import { cancelSession } from "@lednacek/dev/testing/attendance";
import { bodyOf, makeClient } from "@lednacek/dev/testing/client";
import { createClub } from "@lednacek/dev/testing/clubs";
import { memberPath } from "@lednacek/dev/testing/members";
import { expect, it } from "vitest";

import { changeUser, PENDING_CHILD } from "../../../test/changeUser";
import { serverForTests } from "../../../test/serverForTests";
import { readEvents } from "./readEvents";

const server = serverForTests();

async function subscribedClub(changes = {}) {
  const club = await createClub(server, changes);
  const path = `/activities/${club.activity.id}/calendar/subscription`;
  const { url } = await bodyOf(club.member.put(path));
  const fetchCalendar = () => makeClient(server).get(new URL(url).pathname);
  return { ...club, path, url, fetchCalendar };
}

it("serves a calendar without a sign-in", async () => {
  const { fetchCalendar } = await subscribedClub();

  expect(await fetchCalendar()).toMatchObject({
    status: 200,
    headers: { "content-type": "text/calendar; charset=utf-8" },
  });
});

it("gives a member the same address again", async () => {
  const { member, path, url } = await subscribedClub();

  expect(await bodyOf(member.put(path))).toEqual({ url });
});

it("gives each member an address of their own", async () => {
  const { owner, path, url } = await subscribedClub();

  expect(await bodyOf(owner.put(path))).not.toEqual({ url });
});

it("follows a cancellation", async () => {
  const { owner, activity, fetchCalendar } = await subscribedClub();

  await cancelSession(owner, activity.nextSessions[1]);

  expect(readEvents(await fetchCalendar())[1]).toMatchObject({
    start: "2027-01-16T07:00:00Z",
    summary: "Zrušeno: Otužilci Braník",
    status: "CANCELLED",
  });
});

it("holds no names, not even from the description or a reason", async () => {
  const { owner, session, fetchCalendar } = await subscribedClub({
    description: "Vede Věra Horáková.",
  });
  await cancelSession(owner, session, "Jana Nováková nemá klíče");

  expect((await fetchCalendar()).text).not.toMatch(/Věra|Jana|@example/);
});

it("ends for good when the member leaves", async () => {
  const { member, activity, fetchCalendar } = await subscribedClub();

  await member.post(`/activities/${activity.id}/leave`);
  await member.post(`/activities/${activity.id}/join`);

  expect((await fetchCalendar()).status).toBe(404);
});

it("ends when the member is removed", async () => {
  const { owner, member, activity, fetchCalendar } = await subscribedClub();

  await owner.delete(memberPath(activity, member));

  expect((await fetchCalendar()).status).toBe(404);
});

it("ends when the member cancels it", async () => {
  const { member, path, fetchCalendar } = await subscribedClub();

  await member.delete(path);

  expect((await fetchCalendar()).status).toBe(404);
});

it("serves nothing while its member waits for a guardian", async () => {
  const { member, fetchCalendar } = await subscribedClub();

  await changeUser(server, member, PENDING_CHILD);

  expect((await fetchCalendar()).status).toBe(404);
});

it("answers a mangled address with 404", async () => {
  const reply = await makeClient(server).get("/calendars/%00/calendar.ics");

  expect(reply.status).toBe(404);
});
