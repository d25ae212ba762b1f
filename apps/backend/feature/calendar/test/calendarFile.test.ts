import { cancelSession } from "@lednacek/dev/testing/attendance";
import { bodyOf } from "@lednacek/dev/testing/client";
import { activityFields, createClub } from "@lednacek/dev/testing/clubs";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";
import { readEvents } from "./readEvents";

const server = serverForTests();

it("has one event for each of the season's sessions", async () => {
  await server.setClock("2026-10-20T12:00:00+02:00");
  const { member, activity } = await createClub(server);

  const file = await member.get(`/activities/${activity.id}/calendar.ics`);

  expect(readEvents(file)).toHaveLength(21);
});

it("keeps 8:00 in Prague on both sides of a clock change", async () => {
  await server.setClock("2026-10-20T12:00:00+02:00");
  const { member, activity } = await createClub(server, {
    seasonStart: "2026-10-24",
    seasonEnd: "2026-10-31",
  });

  const file = await member.get(`/activities/${activity.id}/calendar.ics`);

  expect(readEvents(file)).toMatchObject([
    { start: "2026-10-24T06:00:00Z", end: "2026-10-24T07:00:00Z" },
    { start: "2026-10-31T07:00:00Z", end: "2026-10-31T08:00:00Z" },
  ]);
});

it("keeps each event's UID when the activity is renamed", async () => {
  const { owner, activity } = await createClub(server);
  const readUids = async () =>
    readEvents(await owner.get(`/activities/${activity.id}/calendar.ics`)).map(
      ({ uid }) => uid,
    );
  const before = await readUids();

  await bodyOf(
    owner.put(
      `/activities/${activity.id}`,
      activityFields({ name: "Lední medvědi" }),
    ),
  );

  expect(await readUids()).toEqual(before);
});

it("keeps punctuation and long Czech names as text", async () => {
  const name = "Běh; les, END:VEVENT \\ řeka";
  const placeName = "Příliš žluťoučký kůň, ".repeat(4).trim();
  const { member, activity } = await createClub(server, { name, placeName });

  const file = await member.get(`/activities/${activity.id}/calendar.ics`);

  expect(readEvents(file)[0]).toMatchObject({
    summary: name,
    location: placeName,
  });
});

it("offers the phone only sessions that are ahead and not cancelled", async () => {
  const { owner, member, activity } = await createClub(server, {
    seasonEnd: "2027-01-23",
  });
  await cancelSession(owner, activity.nextSessions[1]);

  const reply = await member.get(`/activities/${activity.id}/calendar`);

  expect(reply.body.sessions).toMatchObject([
    { startsAt: "2027-01-23T08:00:00+01:00" },
  ]);
});
