import {
  cancelSession,
  restoreSession,
} from "@lednacek/dev/testing/attendance";
import { checkIn, createClub } from "@lednacek/dev/testing/clubs";
import { entriesOf } from "@lednacek/dev/testing/diary";
import { pushedTexts, registerPhones } from "@lednacek/dev/testing/phones";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

async function clubWithPhone() {
  const club = await createClub(server);
  await registerPhones({ member: club.member });
  return { ...club, nextWeek: club.activity.nextSessions[1] };
}

it("tells members that a future session is cancelled, and why", async () => {
  const { owner, nextWeek } = await clubWithPhone();

  await cancelSession(owner, nextWeek, "Vysoký průtok");

  expect(await pushedTexts(server)).toEqual([
    "Zrušeno: sobota 16. 1. v 8:00. Vysoký průtok",
  ]);
});

it("sends one push when a cancellation is saved twice", async () => {
  const { owner, nextWeek } = await clubWithPhone();

  await cancelSession(owner, nextWeek);
  await cancelSession(owner, nextWeek);

  expect(await pushedTexts(server)).toHaveLength(1);
});

it("sends no push for a session that has begun", async () => {
  const { owner, session } = await clubWithPhone();

  await cancelSession(owner, session);

  expect(await pushedTexts(server)).toEqual([]);
});

it("tells members when a cancellation is undone", async () => {
  const { owner, nextWeek } = await clubWithPhone();
  await cancelSession(owner, nextWeek);

  await restoreSession(owner, nextWeek);

  expect(await pushedTexts(server)).toContain(
    "Termín opět platí: sobota 16. 1. v 8:00.",
  );
});

it("takes check-ins again once a cancellation is undone", async () => {
  const { owner, member, session } = await createClub(server);
  await cancelSession(owner, session);

  await restoreSession(owner, session);

  expect(await checkIn(member, session)).toEqual({ outcome: "confirmed" });
});

it("keeps the attendance and the diary entry of a session cancelled afterwards", async () => {
  const { owner, member, session } = await createClub(server);
  await checkIn(member, session);

  await cancelSession(owner, session);

  expect((await member.get(`/sessions/${session.id}`)).body.attended).toBe(
    true,
  );
  expect(await entriesOf(member)).toHaveLength(1);
});

it("cancels nothing without a reason", async () => {
  const { owner, session } = await createClub(server);

  const reply = await owner.put(`/sessions/${session.id}/cancellation`, {
    reason: "  ",
  });

  expect(reply.body.fields).toEqual({ reason: "Vyplňte prosím toto pole." });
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
