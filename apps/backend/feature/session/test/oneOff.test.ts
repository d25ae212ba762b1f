import { cancelSession, ownScore } from "@lednacek/dev/testing/attendance";
import { bodyOf } from "@lednacek/dev/testing/client";
import {
  checkIn,
  createClub,
  northOfPin,
  PIN,
} from "@lednacek/dev/testing/clubs";
import { pushedTexts, registerPhones } from "@lednacek/dev/testing/phones";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";
import { readEvents } from "../../calendar/test/readEvents";

const server = serverForTests();

const POND = { placeName: "Džbán", ...northOfPin(2000) };

function addSession(person, activity, changes = {}) {
  return person.post(`/activities/${activity.id}/sessions`, {
    date: "2027-01-13",
    startTime: "17:30",
    durationMin: 45,
    ...changes,
  });
}

it("adds a session at the usual place, with the activity's window", async () => {
  const { owner, activity } = await createClub(server);

  const { body } = await addSession(owner, activity, {
    date: "13. 1. 2027",
    startTime: "17.30",
  });

  expect(body).toMatchObject({
    oneOff: true,
    placeName: "Branická pláž",
    opensAt: "2027-01-13T17:00:00+01:00",
    startsAt: "2027-01-13T17:30:00+01:00",
    closesAt: "2027-01-13T19:15:00+01:00",
  });
});

it("measures a check-in from the session's own pin", async () => {
  const { owner, member, activity } = await createClub(server);
  const session = await bodyOf(
    addSession(owner, activity, {
      date: "2027-01-09",
      startTime: "08:30",
      place: POND,
    }),
  );

  expect(await checkIn(member, session, PIN)).toEqual({
    outcome: "tooFar",
    distanceM: 2000,
  });
  expect(await checkIn(member, session, northOfPin(2000))).toEqual({
    outcome: "confirmed",
  });
});

it("confirms only the session that was named where two windows overlap", async () => {
  const { owner, member, activity, session } = await createClub(server);
  const other = await bodyOf(
    addSession(owner, activity, { date: "2027-01-09", startTime: "08:30" }),
  );

  await checkIn(member, session);
  await checkIn(member, session);

  expect((await member.get(`/sessions/${other.id}`)).body.attended).toBe(false);
});

it("tells members of the new session", async () => {
  const { owner, member, activity } = await createClub(server);
  await registerPhones({ member });

  await addSession(owner, activity);

  expect(await pushedTexts(server)).toEqual([
    "Mimořádný termín: středa 13. 1. v 17:30, Branická pláž.",
  ]);
});

it("counts a one-off session in the score", async () => {
  const { owner, member, activity } = await createClub(server);
  await addSession(owner, activity);

  await server.setClock("2027-01-14T12:00:00+01:00");

  expect(await ownScore(member, activity)).toBe("0/1");
});

it("puts a one-off session and its place in the calendar", async () => {
  const { owner, member, activity } = await createClub(server);

  await addSession(owner, activity, { place: POND });

  const calendar = await member.get(`/activities/${activity.id}/calendar.ics`);
  expect(readEvents(calendar)[1]).toMatchObject({
    start: "2027-01-13T16:30:00Z",
    location: "Džbán",
  });
});

it("lets a session elsewhere take the time of a cancelled one", async () => {
  const { owner, member, activity } = await createClub(server);
  await cancelSession(owner, activity.nextSessions[1]);

  await addSession(owner, activity, {
    date: "2027-01-16",
    startTime: "08:00",
    place: POND,
  });

  const { nextSessions } = await bodyOf(
    member.get(`/activities/${activity.id}`),
  );
  expect(nextSessions[1]).toMatchObject({
    startsAt: "2027-01-16T08:00:00+01:00",
    placeName: "Džbán",
    cancelReason: null,
  });
});

it("replaces no cancelled session that has opened", async () => {
  const { owner, activity, session } = await createClub(server);
  await cancelSession(owner, session);

  const reply = await addSession(owner, activity, {
    date: "2027-01-09",
    startTime: "08:00",
  });

  expect(reply.body.fields.startTime).toMatch(/už začíná jiný termín/);
});

it.each([
  [{ date: "2027-04-01" }, { date: "Vyberte den, který patří do sezony." }],
  [
    { date: "2027-01-08" },
    { startTime: "Takový termín by už byl u\u00a0konce. Vyberte pozdější." },
  ],
  [
    { date: "2027-01-16", startTime: "08:00" },
    {
      startTime:
        "V\u00a0tento čas už začíná jiný termín. Posuňte začátek o\u00a0pár minut.",
    },
  ],
  [{ durationMin: 5 }, { durationMin: "Zadejte hodnotu od 10 do 600." }],
])("refuses a session with %j", async (changes, fields) => {
  const { owner, activity } = await createClub(server);

  expect(await addSession(owner, activity, changes)).toMatchObject({
    status: 422,
    body: { fields },
  });
});

it("deletes a session that was added by mistake", async () => {
  const { owner, activity } = await createClub(server);
  const session = await bodyOf(addSession(owner, activity));

  await owner.delete(`/sessions/${session.id}`);

  expect((await owner.get(`/sessions/${session.id}`)).status).toBe(404);
});

it("tells members that a deleted session is off", async () => {
  const { owner, member, activity } = await createClub(server);
  await registerPhones({ member });
  const session = await bodyOf(addSession(owner, activity));

  await owner.delete(`/sessions/${session.id}`);

  expect(await pushedTexts(server)).toContain(
    "Mimořádný termín se nekoná: středa 13. 1. v 17:30.",
  );
});

it("deletes no one-off session that has opened", async () => {
  const { owner, activity } = await createClub(server);
  const session = await bodyOf(addSession(owner, activity));
  await server.setClock("2027-01-13T17:00:00+01:00");

  expect((await owner.delete(`/sessions/${session.id}`)).body.code).toBe(
    "notRemovable",
  );
});

it("deletes no one-off session that took a weekly one's time", async () => {
  const { owner, activity } = await createClub(server);
  await cancelSession(owner, activity.nextSessions[1]);
  const session = await bodyOf(
    addSession(owner, activity, { date: "2027-01-16", startTime: "08:00" }),
  );

  expect((await owner.delete(`/sessions/${session.id}`)).body.message).toBe(
    "Tento termín nahrazuje pravidelný, a\u00a0proto jde jen zrušit.",
  );
});

it("deletes no weekly session", async () => {
  const { owner, activity } = await createClub(server);

  expect(
    (await owner.delete(`/sessions/${activity.nextSessions[1].id}`)).body.code,
  ).toBe("notRemovable");
});
