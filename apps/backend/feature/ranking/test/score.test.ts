import {
  cancelSession,
  ownScore,
  recordPresence,
  startSeason,
  weeks,
} from "@lednacek/dev/testing/attendance";
import {
  activityFields,
  addMember,
  checkIn,
} from "@lednacek/dev/testing/clubs";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

/** 34 Saturdays. */
const LONG_SEASON = { seasonEnd: "2027-06-30" };

it("counts a session that nobody attended", async () => {
  const { member, activity, attend } = await startSeason(server, LONG_SEASON);

  await attend(weeks(4, 30), member);

  expect(await ownScore(member, activity)).toBe("27/30");
});

it("counts a check-in at once on both sides, even before the start", async () => {
  const { member, activity, attend, goToWeek, sessionIn } =
    await startSeason(server);
  await attend(weeks(1, 4), member);
  await goToWeek(5, "07:35");

  await checkIn(member, sessionIn(5));

  expect(await ownScore(member, activity)).toBe("5/5");
});

it.each([
  ["10:00", "4/4"],
  ["10:01", "4/5"],
])(
  "counts an absence once the window has closed: at %s it is %s",
  async (time, score) => {
    const { member, activity, attend, goToWeek } = await startSeason(server);
    await attend(weeks(1, 4), member);

    await goToWeek(5, time);

    expect(await ownScore(member, activity)).toBe(score);
  },
);

it("gives 1/1 to somebody who joins during a session and checks in", async () => {
  const { activity, goToWeek, sessionIn } = await startSeason(server);
  await goToWeek(5, "08:10");
  const newcomer = await addMember(server, activity);

  await checkIn(newcomer, sessionIn(5));

  expect(await ownScore(newcomer, activity)).toBe("1/1");
});

it("holds no session against somebody who joined after it began", async () => {
  const { activity, goToWeek } = await startSeason(server);
  await goToWeek(5, "09:45");
  const newcomer = await addMember(server, activity);

  await goToWeek(5, "12:00");

  expect(await ownScore(newcomer, activity)).toBe("0/0");
});

it("takes a session that is cancelled afterwards off both sides", async () => {
  const { owner, member, activity, attend, sessionIn } =
    await startSeason(server);
  await attend(weeks(1, 5), member);

  await cancelSession(owner, sessionIn(3));

  expect(await ownScore(member, activity)).toBe("4/4");
});

it("does not let a flat battery cost a member their 100 %", async () => {
  const { owner, member, activity, attend, sessionIn } =
    await startSeason(server);
  await attend([1, 3], member);

  await recordPresence(owner, sessionIn(2), member);

  expect(await ownScore(member, activity)).toBe("3/3");
});

it("wipes out no absence when a member leaves and returns", async () => {
  const { member, activity, attend, goToWeek } = await startSeason(
    server,
    LONG_SEASON,
  );
  await attend(weeks(1, 10), member);
  await goToWeek(25);
  await member.post(`/activities/${activity.id}/leave`);
  await goToWeek(30);

  await member.post(`/activities/${activity.id}/join`);
  await attend([31], member);

  expect(await ownScore(member, activity)).toBe("11/31");
});

it("starts a member who returns next season afresh, and keeps their last season", async () => {
  const { owner, member, activity, attend, goToWeek } = await startSeason(
    server,
    LONG_SEASON,
  );
  await attend(weeks(1, 10), member);
  await goToWeek(30);
  await member.post(`/activities/${activity.id}/leave`);
  await owner.post(
    `/activities/${activity.id}/seasons`,
    activityFields({ seasonStart: "2027-10-01", seasonEnd: "2028-03-31" }),
  );
  await goToWeek(51);

  await member.post(`/activities/${activity.id}/join`);
  await attend([52], member);

  expect(await ownScore(member, activity)).toBe("1/1");
  expect(await ownScore(member, activity, activity.seasonId)).toBe("10/30");
});
