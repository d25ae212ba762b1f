import { cancelSession } from "@lednacek/dev/testing/attendance";
import { bodyOf } from "@lednacek/dev/testing/client";
import { checkIn, createClub } from "@lednacek/dev/testing/clubs";
import {
  guardianDecides,
  registerChild,
} from "@lednacek/dev/testing/guardians";
import { memberPath } from "@lednacek/dev/testing/members";
import { registerPerson } from "@lednacek/dev/testing/people";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

it("shows a stranger the description, place, schedule and member count", async () => {
  const { activity } = await createClub(server);
  const stranger = await registerPerson(server);

  const reply = await stranger.get(`/activities/${activity.id}`);

  expect(reply.body).toMatchObject({
    description: "Scházíme se u schodů.",
    placeName: "Branická pláž",
    rules: [{ weekday: 6, startTime: "08:00", durationMin: 60 }],
    memberCount: 2,
    membership: null,
    joinNeedsApproval: false,
  });
});

it("shows a stranger no names", async () => {
  const { activity } = await createClub(server);
  const stranger = await registerPerson(server);

  const reply = await stranger.get(`/activities/${activity.id}`);

  expect(reply.text).not.toMatch(/Věra|Jana/);
});

it("tells somebody removed from a public activity that returning needs approval", async () => {
  const { owner, member, activity } = await createClub(server);
  await bodyOf(owner.delete(memberPath(activity, member)));

  const { body } = await member.get(`/activities/${activity.id}`);

  expect(body.joinNeedsApproval).toBe(true);
});

it("marks a session as attended only for whoever checked in", async () => {
  const { owner, member, activity, session } = await createClub(server);
  await checkIn(member, session);

  const forMember = await bodyOf(member.get(`/activities/${activity.id}`));
  const forOwner = await bodyOf(owner.get(`/activities/${activity.id}`));

  expect(forMember.nextSessions[0].attended).toBe(true);
  expect(forOwner.nextSessions[0].attended).toBe(false);
});

it("tells only administrators how many requests wait", async () => {
  const { owner, member, activity } = await createClub(server, {
    visibility: "approval",
  });

  const forOwner = await bodyOf(owner.get(`/activities/${activity.id}`));
  const forApplicant = await bodyOf(member.get(`/activities/${activity.id}`));

  expect([forOwner.requestCount, forApplicant.requestCount]).toEqual([1, 0]);
});

it("does not count a child whose guardian has withdrawn", async () => {
  const { owner, activity } = await createClub(server);
  const child = await registerChild(server);
  await guardianDecides(server, "approved");
  await bodyOf(child.post(`/activities/${activity.id}/join`));

  await guardianDecides(server, "withdrawn");

  expect((await owner.get(`/activities/${activity.id}`)).body.memberCount).toBe(
    2,
  );
});

it.each(["0b6f3c1e-7a52-4d0c-9a41-5f2e8c7d1b90", "nonsense"])(
  "finds no activity %s",
  async (id) => {
    const person = await registerPerson(server);

    expect((await person.get(`/activities/${id}`)).status).toBe(404);
  },
);

it("tells a stranger that a session is cancelled, but not why", async () => {
  const { owner, activity, session } = await createClub(server);
  await cancelSession(owner, session, "Věra Horáková je v nemocnici");
  const stranger = await registerPerson(server);

  const { body } = await stranger.get(`/activities/${activity.id}`);

  expect(body.nextSessions[0].cancelReason).toBe("důvod vidí jen členové");
});
