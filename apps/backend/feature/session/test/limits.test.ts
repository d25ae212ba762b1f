import { cancelSession } from "@lednacek/dev/testing/attendance";
import { bodyOf } from "@lednacek/dev/testing/client";
import { createClub } from "@lednacek/dev/testing/clubs";
import { promote } from "@lednacek/dev/testing/members";
import { shiftDate } from "@lednacek/domain/calendarDate";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

it("refuses an administrator's sixty-first change in an hour", async () => {
  const { owner, session } = await createClub(server);
  for (let count = 0; count < 60; count++) await cancelSession(owner, session);

  const reply = await owner.delete(`/sessions/${session.id}/cancellation`);

  expect(reply.status).toBe(429);
});

it("refuses a season's hundred and first one-off session", async () => {
  const { owner, member, activity } = await createClub(server, {
    seasonEnd: "2027-05-31",
  });
  await promote(owner, activity, member);
  const addOnDay = (administrator, day) =>
    administrator.post(`/activities/${activity.id}/sessions`, {
      date: shiftDate("2027-01-10", day, "day"),
      startTime: "17:30",
      durationMin: 45,
    });
  for (let day = 0; day < 50; day++) {
    await bodyOf(addOnDay(owner, day));
    await bodyOf(addOnDay(member, 50 + day));
  }

  expect((await addOnDay(owner, 100)).body.code).toBe("tooManySessions");
});
