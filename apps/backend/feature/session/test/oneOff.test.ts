import { bodyOf } from "@lednacek/dev/testing/client";
import {
  checkIn,
  createClub,
  northOfPin,
  PIN,
} from "@lednacek/dev/testing/clubs";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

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
  const place = { placeName: "Žluté lázně", ...northOfPin(2000) };
  const session = await bodyOf(
    addSession(owner, activity, {
      date: "2027-01-09",
      startTime: "08:30",
      place,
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
  await member.put("/me/push-token", {
    token: "a".repeat(64),
    platform: "ios",
  });

  await addSession(owner, activity);

  expect(await server.pushes()).toMatchObject([
    {
      message: {
        title: "Otužilci Braník",
        body: "Mimořádný termín: středa 13.\u00a01. v\u00a017:30, Branická pláž.",
      },
    },
  ]);
});

it.each([
  [{ date: "2027-04-01" }, { date: "Vyberte den, který patří do sezony." }],
  [
    { date: "2027-01-08" },
    { startTime: "Takový termín by už byl u konce. Vyberte pozdější." },
  ],
  [
    { date: "2027-01-16", startTime: "08:00" },
    { startTime: "V tento čas už jiný termín začíná." },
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

it("deletes no one-off session that has opened", async () => {
  const { owner, activity } = await createClub(server);
  const session = await bodyOf(addSession(owner, activity));
  await server.setClock("2027-01-13T17:00:00+01:00");

  expect((await owner.delete(`/sessions/${session.id}`)).body.code).toBe(
    "notRemovable",
  );
});

it("deletes no weekly session", async () => {
  const { owner, activity } = await createClub(server);

  expect(
    (await owner.delete(`/sessions/${activity.nextSessions[1].id}`)).body.code,
  ).toBe("notRemovable");
});
