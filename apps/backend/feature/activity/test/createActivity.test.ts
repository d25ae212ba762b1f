import { activityFields, createActivity } from "@lednacek/dev/testing/clubs";
import { registerPerson } from "@lednacek/dev/testing/people";
import { describe, expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";
import { nextStarts, saturdayAt } from "./organizing";

const server = serverForTests();

it("makes its creator the owner and only member", async () => {
  const owner = await registerPerson(server);

  const activity = await createActivity(owner);

  expect(activity).toMatchObject({
    ownerId: owner.id,
    memberCount: 1,
    membership: { role: "owner", state: "active" },
  });
});

it("offers a session that is running as the activity is created", async () => {
  const activity = await createActivity(await registerPerson(server));

  expect(activity.nextSessions[0]).toEqual({
    id: `${activity.id}_2027-01-09_0800`,
    startsAt: "2027-01-09T08:00:00+01:00",
    endsAt: "2027-01-09T09:00:00+01:00",
    opensAt: "2027-01-09T07:30:00+01:00",
    closesAt: "2027-01-09T10:00:00+01:00",
    placeName: "Branická pláž",
    oneOff: false,
    cancelReason: null,
    attended: false,
  });
});

it("stores no session that has already ended", async () => {
  await server.setClock("2027-01-09T09:10:00+01:00");

  const activity = await createActivity(await registerPerson(server));

  expect(nextStarts(activity)[0]).toBe("2027-01-16 08:00");
});

it("stores last night's session while it still runs", async () => {
  const rules = [{ weekday: 5, startTime: "23:00", durationMin: 600 }];

  const activity = await createActivity(await registerPerson(server), {
    rules,
  });

  expect(nextStarts(activity)[0]).toBe("2027-01-08 23:00");
});

it("has sessions only within the season, both ends included", async () => {
  const season = { seasonStart: "2027-02-06", seasonEnd: "2027-02-13" };

  const activity = await createActivity(await registerPerson(server), season);

  expect(nextStarts(activity)).toEqual([
    "2027-02-06 08:00",
    "2027-02-13 08:00",
  ]);
});

it("fills in the radius and the window when they are left out", async () => {
  const activity = await createActivity(await registerPerson(server), {
    radiusM: undefined,
    checkInBeforeMin: undefined,
    checkInAfterMin: undefined,
  });

  expect(activity).toMatchObject({
    radiusM: 200,
    checkInBeforeMin: 30,
    checkInAfterMin: 60,
  });
});

it("reads values as people type them", async () => {
  const activity = await createActivity(await registerPerson(server), {
    name: "  Ranní   Džbán ",
    lat: "50,09",
    radiusM: "1 000",
    seasonEnd: "30. 4. 2027",
    rules: [saturdayAt("7.30")],
  });

  expect(activity).toMatchObject({
    name: "Ranní Džbán",
    lat: 50.09,
    radiusM: 1000,
    seasonEnd: "2027-04-30",
    rules: [{ startTime: "07:30" }],
  });
});

it("keeps no label for the cold-water type", async () => {
  const activity = await createActivity(await registerPerson(server), {
    kindLabel: "Běh",
  });

  expect(activity.kindLabel).toBeNull();
});

describe("wrong input", () => {
  const manyRules = Array.from({ length: 22 }, (_, hour) =>
    saturdayAt(`${hour}:00`),
  );

  async function refusedFields(changes: object) {
    const owner = await registerPerson(server);
    const reply = await owner.post("/activities", activityFields(changes));
    expect(reply.status).toBe(422);
    return reply.body.fields;
  }

  it.each([
    ["a name of two letters", { name: "Oi" }, "name"],
    [
      "a description over 1000 characters",
      { description: "ř".repeat(1001) },
      "description",
    ],
    ["a radius under 50 metres", { radiusM: 49 }, "radiusM"],
    ["a pin off the globe", { lat: 91 }, "lat"],
    ["a window over 240 minutes", { checkInAfterMin: 241 }, "checkInAfterMin"],
    [
      "a date that does not exist",
      { seasonStart: "2027-02-30" },
      "seasonStart",
    ],
    ["a date that is no date", { seasonStart: "brzy" }, "seasonStart"],
    [
      "a season that ends before it starts",
      { seasonEnd: "2026-10-31" },
      "seasonEnd",
    ],
    ["a season over two years", { seasonEnd: "2028-11-02" }, "seasonEnd"],
    ["an empty schedule", { rules: [] }, "rules"],
    ["a schedule of 22 rules", { rules: manyRules }, "rules"],
    [
      "a rule without a time",
      { rules: [{ weekday: 6, durationMin: 60 }] },
      "rules.0.startTime",
    ],
    ["a rule that is nothing", { rules: [null] }, "rules.0"],
  ])("%s is refused at its field", async (_, changes, field) => {
    expect(Object.keys(await refusedFields(changes))).toEqual([field]);
  });

  it("a repeated rule is refused by name", async () => {
    const wednesday = { weekday: 3, startTime: "17:30", durationMin: 60 };

    expect(await refusedFields({ rules: [wednesday, wednesday] })).toEqual({
      "rules.1.startTime": "Středa 17:30 už v\u00a0rozvrhu je.",
    });
  });
});

describe("the limit of 30 owned activities", () => {
  async function ownerOf(count: number) {
    const owner = await registerPerson(server);
    const [first] = await Promise.all(
      Array.from({ length: count }, () => createActivity(owner)),
    );
    return { owner, first };
  }

  it("lets in one of two requests for the last place", async () => {
    const { owner } = await ownerOf(29);

    const replies = await Promise.all(
      [1, 2].map(() => owner.post("/activities", activityFields())),
    );

    expect(replies.map(({ status }) => status).sort()).toEqual([201, 422]);
  });

  it("is not got round by archiving and restoring", async () => {
    const { owner, first } = await ownerOf(30);
    await owner.delete(`/activities/${first.id}`);
    await createActivity(owner);

    const reply = await owner.post(`/activities/${first.id}/restore`);

    expect(reply.body.code).toBe("tooManyOwned");
  });
});

it("refuses the 61st activity of a day, however many went to the archive", async () => {
  const owner = await registerPerson(server);
  for (let created = 0; created < 60; created++) {
    const { id } = await createActivity(owner);
    await owner.delete(`/activities/${id}`);
  }

  const reply = await owner.post("/activities", activityFields());

  expect(reply).toMatchObject({ status: 429, body: { code: "tooOften" } });
});
