import { cancelSession, startSeason } from "@lednacek/dev/testing/attendance";
import { checkIn, createClub } from "@lednacek/dev/testing/clubs";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

it("lists the whole season with the member's own marks and score", async () => {
  const { owner, member, activity, attend, sessionIn } = await startSeason(
    server,
    { seasonEnd: "2026-11-30" },
  );
  await attend([2], member);
  await cancelSession(owner, sessionIn(3));

  const { body } = await member.get(`/activities/${activity.id}/sessions`);

  expect(body).toMatchObject({
    sessions: [
      { mark: "missed" },
      { mark: "checkIn" },
      { mark: "cancelled" },
      { mark: "uncounted" },
    ],
    score: { attended: 1, held: 2 },
  });
});

it("shows a member who is here today, by shortened name", async () => {
  const { owner, member, session } = await createClub(server);
  await checkIn(owner, session);

  const { body } = await member.get(`/sessions/${session.id}`);

  expect(body.members).toMatchObject([
    {
      displayName: "Věra H.",
      presence: { confirmedAt: "2027-01-09T08:10:00+01:00" },
    },
  ]);
});

it("shows a member only themselves and a count once the day is over", async () => {
  const { owner, member, attend, goToWeek, sessionIn } =
    await startSeason(server);
  await attend([1], owner, member);
  await goToWeek(2);

  const { body } = await member.get(`/sessions/${sessionIn(1).id}`);

  expect(body).toMatchObject({
    attendeeCount: 2,
    members: [{ displayName: "Jana N." }],
  });
});

it("shows an administrator the absent members too", async () => {
  const { owner, session } = await createClub(server);

  const { body } = await owner.get(`/sessions/${session.id}`);

  expect(body.members).toMatchObject([
    { displayName: "Jana Nováková", presence: null },
    { displayName: "Věra Horáková", presence: null },
  ]);
});

it("does not find a session that is not in the schedule", async () => {
  const { member, activity } = await createClub(server);

  expect(
    (await member.get(`/sessions/${activity.id}_2027-01-10_0800`)).status,
  ).toBe(404);
});
