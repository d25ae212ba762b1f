import { ownScore, startSeason } from "@lednacek/dev/testing/attendance";
import { bodyOf, type Client } from "@lednacek/dev/testing/client";
import { checkIn, createClub } from "@lednacek/dev/testing/clubs";
import { describe, expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";
import { addOneOff, edit, nextStarts, saturdayAt } from "./organizing";

const server = serverForTests();

const nextWinter = {
  seasonStart: "2027-10-01",
  seasonEnd: "2028-03-31",
  rules: [saturdayAt("09:00")],
};

function addSeason(organizer: Client, { id }: { id: string }, changes = {}) {
  return organizer.post(`/activities/${id}/seasons`, {
    ...nextWinter,
    ...changes,
  });
}

it("starts the members afresh and keeps the old season's ranking", async () => {
  const { owner, member, activity, attend, goToWeek } =
    await startSeason(server);
  await attend([20, 21], member);
  await goToWeek(30);

  const renewed = await bodyOf(addSeason(owner, activity));
  await server.setClock("2027-10-02T09:10:00+02:00");
  await checkIn(member, renewed.nextSessions[0]);

  expect(await ownScore(member, activity)).toBe("1/1");
  expect(await ownScore(member, activity, activity.seasonId)).toBe("2/21");
});

it("keeps the old season's grid readable", async () => {
  const { owner, member, activity, attend, goToWeek } =
    await startSeason(server);
  await attend([20, 21], member);
  await bodyOf(addSeason(owner, activity));
  await goToWeek(52);

  const { rows } = await bodyOf(
    owner.get(
      `/activities/${activity.id}/attendance?from=2026-11-01&to=2027-03-31`,
    ),
  );

  expect(rows).toMatchObject([
    { displayName: "Jana Nováková", attended: 2, held: 21 },
    { displayName: "Věra Horáková", attended: 0, held: 21 },
  ]);
});

it("takes next winter's dates typed into an edit as a new season", async () => {
  const { owner, member, activity, attend, goToWeek } =
    await startSeason(server);
  await attend([21], member);
  await goToWeek(30);

  await bodyOf(edit(owner, activity, nextWinter));
  await server.setClock("2027-10-03T12:00:00+02:00");

  expect(await ownScore(member, activity)).toBe("0/1");
  expect(await ownScore(member, activity, activity.seasonId)).toBe("1/21");
});

it("is not an ordinary member's to start", async () => {
  const { member, activity } = await createClub(server);

  expect((await addSeason(member, activity)).status).toBe(403);
});

it("may not overlap the season before", async () => {
  const { owner, activity } = await createClub(server);

  const reply = await addSeason(owner, activity, { seasonStart: "2027-03-31" });

  expect(reply.body.fields.seasonStart).toMatch(/končí 31\.\s3\.\s2027/);
});

it("may not be over already", async () => {
  const { owner, activity } = await createClub(server);
  await server.setClock("2027-09-01T12:00:00+02:00");

  const reply = await addSeason(owner, activity, {
    seasonStart: "2027-05-01",
    seasonEnd: "2027-08-31",
  });

  expect(reply.body.fields).toEqual({
    seasonEnd: "Nová sezona nemůže končit v\u00a0minulosti.",
  });
});

it("is made once when two requests arrive together", async () => {
  const { owner, activity } = await createClub(server);

  const replies = await Promise.all([
    addSeason(owner, activity),
    addSeason(owner, activity),
  ]);

  expect(replies.map(({ status }) => status).sort()).toEqual([201, 422]);
});

describe("made while the old one still runs", () => {
  async function clubInLastWeek() {
    const { owner, activity } = await createClub(server);
    await server.setClock("2027-03-22T12:00:00+01:00");
    return { owner, activity: await bodyOf(addSeason(owner, activity)) };
  }

  it("lets the old one finish on its own schedule", async () => {
    const { activity } = await clubInLastWeek();

    expect(activity).toMatchObject({
      seasonEnd: "2027-03-31",
      nextSeason: nextWinter,
    });
    expect(nextStarts(activity).slice(0, 2)).toEqual([
      "2027-03-27 08:00",
      "2027-10-02 09:00",
    ]);
  });

  it("comes into play once the old one is over", async () => {
    const { owner, activity } = await clubInLastWeek();
    await server.setClock("2027-04-01T00:00:00+02:00");

    const reply = await owner.get(`/activities/${activity.id}`);

    expect(reply.body).toMatchObject({ ...nextWinter, nextSeason: null });
  });

  it("can be edited without touching the old one", async () => {
    const { owner, activity } = await clubInLastWeek();

    const edited = await bodyOf(
      edit(owner, activity, {
        ...activity.nextSeason,
        rules: [saturdayAt("10:00")],
      }),
    );

    expect(nextStarts(edited).slice(0, 2)).toEqual([
      "2027-03-27 08:00",
      "2027-10-02 10:00",
    ]);
  });

  it("takes a new place name from an edit of the old one", async () => {
    const { owner, activity } = await clubInLastWeek();

    const edited = await bodyOf(
      edit(owner, activity, { placeName: "Žluté lázně" }),
    );

    expect(edited.nextSessions[1]).toMatchObject({
      startsAt: "2027-10-02T09:00:00+02:00",
      placeName: "Žluté lázně",
    });
  });

  it("stops the old one from growing into it", async () => {
    const { owner, activity } = await clubInLastWeek();

    const reply = await edit(owner, activity, { seasonEnd: "2027-10-01" });

    expect(reply.body.fields.seasonEnd).toMatch(/začíná 1\.\s10\.\s2027/);
  });
});

it("takes over a one-off session that falls within its dates", async () => {
  const { owner, activity } = await createClub(server);
  const oneOff = await addOneOff(owner, activity, "2027-03-17");
  await bodyOf(edit(owner, activity, { seasonEnd: "2027-02-28" }));

  const { nextSeason } = await bodyOf(
    addSeason(owner, activity, { seasonStart: "2027-03-01" }),
  );

  const { body } = await owner.get(
    `/activities/${activity.id}/sessions?seasonId=${nextSeason.seasonId}`,
  );
  expect(body.sessions).toContainEqual(expect.objectContaining(oneOff));
});
