import {
  cancelSession,
  ownScore,
  restoreSession,
  startSeason,
} from "@lednacek/dev/testing/attendance";
import { bodyOf } from "@lednacek/dev/testing/client";
import { pushedTexts, registerPhones } from "@lednacek/dev/testing/phones";
import { MARKS } from "@lednacek/domain/consistency";
import { describe, expect, it } from "vitest";

import { changeUser } from "../../../test/changeUser";
import { serverForTests } from "../../../test/serverForTests";
import { readEvents } from "../../calendar/test/readEvents";
import { reminderJob } from "../../notification/reminderJob";

const server = serverForTests();

/** The member has come to the first Saturday, and will not come to the second. */
async function cancelSecondSaturday() {
  const club = await startSeason(server);
  await club.attend([1], club.member);
  await cancelSession(club.owner, club.sessionIn(2), "Led");
  return club;
}

async function cancelAndRestoreSecondSaturday() {
  const club = await cancelSecondSaturday();
  await restoreSession(club.owner, club.sessionIn(2));
  return club;
}

describe.each([
  {
    change: "a cancellation",
    setUp: cancelSecondSaturday,
    expected: {
      reason: "Led",
      status: "CANCELLED",
      reminders: [],
      mark: "cancelled",
      score: "1/1",
    },
  },
  {
    change: "an undone cancellation",
    setUp: cancelAndRestoreSecondSaturday,
    expected: {
      reason: null,
      status: "CONFIRMED",
      reminders: ["Zítra v 8:00 · Branická pláž"],
      mark: "missed",
      score: "1/2",
    },
  },
])("$change", ({ setUp, expected }) => {
  it("shows on Home", async () => {
    const { member } = await setUp();

    const { activities } = await bodyOf(member.get("/home"));

    expect(activities[0].sessions[1].cancelReason).toBe(expected.reason);
  });

  it("shows in the activity's detail", async () => {
    const { member, activity } = await setUp();

    const detail = await bodyOf(member.get(`/activities/${activity.id}`));

    expect(detail.nextSessions[0].cancelReason).toBe(expected.reason);
  });

  it("shows in the calendar", async () => {
    const { member, activity } = await setUp();

    const file = await member.get(`/activities/${activity.id}/calendar.ics`);

    expect(readEvents(file)[1].status).toBe(expected.status);
  });

  it("decides whether a reminder is sent", async () => {
    const { member } = await setUp();
    await changeUser(server, member, { notifySessionChanges: false });
    await registerPhones({ member });
    await server.setClock("2026-11-13T19:00:00+01:00");

    await reminderJob.run(server.dependencies, {});

    expect(await pushedTexts(server)).toEqual(expected.reminders);
  });

  it("shows in the grid", async () => {
    const { owner, activity, goToWeek } = await setUp();
    await goToWeek(2);

    const grid = await bodyOf(
      owner.get(`/activities/${activity.id}/attendance`),
    );

    expect(MARKS[grid.rows[0].marks[1]]).toBe(expected.mark);
  });

  it("decides the score in the ranking", async () => {
    const { member, activity, goToWeek } = await setUp();
    await goToWeek(2);

    expect(await ownScore(member, activity)).toBe(expected.score);
  });

  it("decides the score on Home", async () => {
    const { member, goToWeek } = await setUp();
    await goToWeek(2);

    const { activities } = await bodyOf(member.get("/home"));

    const { attended, held } = activities[0].score;
    expect(`${attended}/${held}`).toBe(expected.score);
  });
});
