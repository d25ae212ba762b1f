import { cancelSession } from "@lednacek/dev/testing/attendance";
import { bodyOf } from "@lednacek/dev/testing/client";
import { checkIn, createClub } from "@lednacek/dev/testing/clubs";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

async function clubWithPhone() {
  const club = await createClub(server);
  await bodyOf(
    club.member.put("/me/push-token", {
      token: "a".repeat(64),
      platform: "ios",
    }),
  );
  return { ...club, nextWeek: club.activity.nextSessions[1] };
}

async function pushedTexts() {
  return (await server.pushes()).map(({ message }) =>
    message.body.replaceAll("\u00a0", " "),
  );
}

it("tells members that a future session is cancelled, and why", async () => {
  const { owner, nextWeek } = await clubWithPhone();

  await cancelSession(owner, nextWeek, "Vysoký průtok");

  expect(await pushedTexts()).toEqual([
    "Zrušeno: sobota 16. 1. v 8:00. Vysoký průtok",
  ]);
});

it("sends one push when a cancellation is saved twice", async () => {
  const { owner, nextWeek } = await clubWithPhone();

  await cancelSession(owner, nextWeek);
  await cancelSession(owner, nextWeek);

  expect(await pushedTexts()).toHaveLength(1);
});

it("sends no push for a session that has begun", async () => {
  const { owner, session } = await clubWithPhone();

  await cancelSession(owner, session);

  expect(await pushedTexts()).toEqual([]);
});

it("tells members when a cancellation is undone", async () => {
  const { owner, nextWeek } = await clubWithPhone();
  await cancelSession(owner, nextWeek);

  await owner.delete(`/sessions/${nextWeek.id}/cancellation`);

  expect(await pushedTexts()).toContain(
    "Termín opět platí: sobota 16. 1. v 8:00.",
  );
});

it("takes check-ins again once a cancellation is undone", async () => {
  const { owner, member, session } = await createClub(server);
  await cancelSession(owner, session);

  await owner.delete(`/sessions/${session.id}/cancellation`);

  expect(await checkIn(member, session)).toEqual({ outcome: "confirmed" });
});

it("keeps the attendance and the diary entry of a session cancelled afterwards", async () => {
  const { owner, member, session } = await createClub(server);
  await checkIn(member, session);

  await cancelSession(owner, session);

  expect((await member.get(`/sessions/${session.id}`)).body.attended).toBe(
    true,
  );
  expect((await member.get("/diary/entries")).body.entries).toHaveLength(1);
});

it("cancels nothing without a reason", async () => {
  const { owner, session } = await createClub(server);

  const reply = await owner.put(`/sessions/${session.id}/cancellation`, {
    reason: "  ",
  });

  expect(reply.body.fields).toEqual({ reason: "Vyplňte prosím toto pole." });
});

it("carries a typed water temperature into the session and an attendee's draft", async () => {
  const { owner, member, session } = await createClub(server);
  await checkIn(member, session);

  await owner.put(`/sessions/${session.id}/water`, { waterC: "4,5" });

  expect((await member.get(`/sessions/${session.id}`)).body.waterC).toBe(4.5);
  expect((await member.get("/diary/entries")).body.entries).toMatchObject([
    { waterC: 4.5 },
  ]);
});

it("takes no water temperature on an activity of another type", async () => {
  const { owner, session } = await createClub(server, {
    kind: "other",
    kindLabel: "Běh",
  });

  const reply = await owner.put(`/sessions/${session.id}/water`, { waterC: 4 });

  expect(reply).toMatchObject({ status: 422, body: { code: "noWater" } });
});

it("takes no water temperature before the session opens", async () => {
  const { owner, activity } = await createClub(server);

  const reply = await owner.put(
    `/sessions/${activity.nextSessions[1].id}/water`,
    { waterC: 4 },
  );

  expect(reply).toMatchObject({ status: 422, body: { code: "notOpened" } });
});

it("changes no session of an archived activity", async () => {
  const { owner, activity, session } = await createClub(server);
  await server.setClock("2027-01-10T12:00:00+01:00");
  await owner.delete(`/activities/${activity.id}`);

  const reply = await owner.put(`/sessions/${session.id}/cancellation`, {
    reason: "Led",
  });

  expect(reply).toMatchObject({ status: 422, body: { code: "archived" } });
});
