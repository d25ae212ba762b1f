import {
  cancelSession,
  ownScore,
  startSeason,
  weeks,
} from "@lednacek/dev/testing/attendance";
import { bodyOf } from "@lednacek/dev/testing/client";
import {
  addMember,
  checkIn,
  createClub,
  northOfPin,
  PIN,
} from "@lednacek/dev/testing/clubs";
import { promote } from "@lednacek/dev/testing/members";
import { describe, expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";
import { addOneOff, edit, nextStarts, saturdayAt } from "./organizing";

const server = serverForTests();
const toNine = { rules: [saturdayAt("09:00")] };

it("lets an administrator edit", async () => {
  const { owner, member, activity } = await createClub(server);
  await promote(owner, activity, member);

  const reply = await edit(member, activity, { name: "Mroži" });

  expect(reply.body.name).toBe("Mroži");
});

it("refuses an ordinary member's edit", async () => {
  const { member, activity } = await createClub(server);

  expect((await edit(member, activity)).status).toBe(403);
});

it("keeps a perfect score when the hour moves", async () => {
  const { owner, member, activity, attend } = await startSeason(server);
  await attend(weeks(1, 4), member);

  await bodyOf(edit(owner, activity, toNine));

  expect(await ownScore(member, activity)).toBe("4/4");
});

it("keeps the score when the season's start moves past held sessions", async () => {
  const { owner, member, activity, attend } = await startSeason(server);
  await attend([1, 3, 4], member);

  await bodyOf(edit(owner, activity, { seasonStart: "2026-11-20" }));

  expect(await ownScore(member, activity)).toBe("3/4");
});

it("adds no absences for a new weekday's past dates", async () => {
  const { owner, member, activity, attend } = await startSeason(server);
  await attend(weeks(1, 2), member);
  const wednesday = { weekday: 3, startTime: "17:30", durationMin: 60 };

  await bodyOf(edit(owner, activity, { rules: [wednesday] }));

  expect(await ownScore(member, activity)).toBe("2/2");
});

describe("a session that has opened", () => {
  it("keeps its time, and its date gets no other", async () => {
    const { owner, activity } = await createClub(server);

    const edited = await bodyOf(edit(owner, activity, toNine));

    expect(nextStarts(edited).slice(0, 2)).toEqual([
      "2027-01-09 08:00",
      "2027-01-16 09:00",
    ]);
  });

  it("keeps its window and place name, while later ones take the new", async () => {
    const { owner, activity } = await createClub(server);

    const edited = await bodyOf(
      edit(owner, activity, { placeName: "Žluté lázně", checkInAfterMin: 0 }),
    );

    expect(edited.nextSessions.slice(0, 2)).toMatchObject([
      { placeName: "Branická pláž", closesAt: "2027-01-09T10:00:00+01:00" },
      { placeName: "Žluté lázně", closesAt: "2027-01-16T09:00:00+01:00" },
    ]);
  });

  it("does not cost that day's evening session its place", async () => {
    const rules = [saturdayAt("08:00"), saturdayAt("18:00")];
    const { owner, activity } = await createClub(server, { rules });

    const edited = await bodyOf(edit(owner, activity, { rules }));

    expect(nextStarts(edited)[1]).toBe("2027-01-09 18:00");
  });

  it("takes a new pin at once", async () => {
    const { owner, member, activity, session } = await createClub(server);
    await bodyOf(edit(owner, activity, northOfPin(2000)));

    const result = await checkIn(member, session, northOfPin(2000));

    expect(result.outcome).toBe("confirmed");
  });
});

it("keeps the cancellation of a session whose date and time stay", async () => {
  const { owner, activity } = await createClub(server);
  await cancelSession(owner, activity.nextSessions[1]);
  const longer = { ...saturdayAt("08:00"), durationMin: 90 };

  const edited = await bodyOf(edit(owner, activity, { rules: [longer] }));

  expect(edited.nextSessions[1]).toMatchObject({
    endsAt: "2027-01-16T09:30:00+01:00",
    cancelReason: "Vysoký průtok",
  });
});

it("leaves a one-off session alone, even when a new rule falls on it", async () => {
  const { owner, activity } = await createClub(server);
  const oneOff = await addOneOff(owner, activity, "2027-01-16");

  const edited = await bodyOf(
    edit(owner, activity, { rules: [saturdayAt("10:00")] }),
  );

  expect(edited.nextSessions[1]).toMatchObject(oneOff);
});

describe("when the club moves to the pond", () => {
  async function placeOfOneOff(oneOff) {
    const { owner, activity } = await createClub(server, { placeName: "Řeka" });
    await owner.post(`/activities/${activity.id}/sessions`, {
      date: "2027-01-10",
      startTime: "08:15",
      durationMin: 60,
      ...oneOff,
    });

    const moved = await bodyOf(
      edit(owner, activity, { placeName: "Rybník", ...northOfPin(2000) }),
    );
    return moved.nextSessions.find((session) => session.oneOff).placeName;
  }

  it("a one-off at the usual place moves along", async () => {
    expect(await placeOfOneOff({ place: null })).toBe("Rybník");
  });

  it("a one-off with a place of its own stays there", async () => {
    const place = { placeName: "Ostrov", lat: 50.0787, lng: 14.4127 };

    expect(await placeOfOneOff({ place })).toBe("Ostrov");
  });

  it("a one-off that has opened keeps its place's name", async () => {
    expect(await placeOfOneOff({ date: "2027-01-09" })).toBe("Řeka");
  });
});

describe("an edit as the window opens", () => {
  it("spares a session checked into through an instance whose clock is ahead", async () => {
    const { owner, member, activity, sessionIn, goToWeek } =
      await startSeason(server);
    await goToWeek(1, "07:30");
    await checkIn(member, sessionIn(1));
    await goToWeek(1, "07:29");

    await bodyOf(edit(owner, activity, toNine));

    await goToWeek(1);
    expect(await ownScore(member, activity)).toBe("1/1");
  });

  it("loses none of the check-ins that race with it", async () => {
    const { owner, activity, sessionIn, goToWeek } = await startSeason(server);
    const members = await Promise.all(
      Array.from({ length: 6 }, () => addMember(server, activity)),
    );
    let time = Date.parse("2026-11-07T07:29:45+01:00");
    const { clock } = server.dependencies;
    server.replace({
      clock: () => {
        time += 1000;
        return new Date(time);
      },
    });

    const checkIns = members.map((member) =>
      member.post(`/sessions/${sessionIn(1).id}/checkin`, PIN),
    );
    await bodyOf(edit(owner, activity, toNine));
    const replies = await Promise.all(checkIns);

    server.replace({ clock });
    await goToWeek(1);
    const scores = await Promise.all(
      members.map((member) => ownScore(member, activity)),
    );
    expect(scores).toEqual(
      replies.map(({ body }) => (body.outcome === "confirmed" ? "1/1" : "0/1")),
    );
  });
});
