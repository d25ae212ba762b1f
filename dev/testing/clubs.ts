import type { Point } from "@lednacek/domain/distance";

import { bodyOf, type Client } from "./client";
import { registerPerson } from "./people";
import type { TestServer } from "./testServer";

export const PIN: Point = { lat: 50, lng: 14.4 };

const METRES_PER_DEGREE = 111_195;

export function northOfPin(metres: number): Point {
  return { lat: PIN.lat + metres / METRES_PER_DEGREE, lng: PIN.lng };
}

/** A public cold-water activity on Saturdays at 8:00, so a session is running when a test starts. */
export function activityFields(changes: object = {}) {
  return {
    name: "Otužilci Braník",
    kind: "coldWater",
    description: "Scházíme se u schodů.",
    visibility: "public",
    placeName: "Branická pláž",
    ...PIN,
    radiusM: 200,
    seasonStart: "2026-11-01",
    seasonEnd: "2027-03-31",
    checkInBeforeMin: 30,
    checkInAfterMin: 60,
    rules: [{ weekday: 6, startTime: "08:00", durationMin: 60 }],
    ...changes,
  };
}

export function createActivity(owner: Client, changes: object = {}) {
  return bodyOf(owner.post("/activities", activityFields(changes)));
}

export async function addMember(
  server: Pick<TestServer, "send">,
  activity: { id: string },
  displayName = "Jana Nováková",
) {
  const member = await registerPerson(server, { displayName });
  await bodyOf(member.post(`/activities/${activity.id}/join`));
  return member;
}

export function checkIn(
  member: Client,
  session: { id: string },
  fix: object = PIN,
) {
  return bodyOf(member.post(`/sessions/${session.id}/checkin`, fix));
}

/** An owner, their activity, one more person who has joined or applied, and the next session. */
export async function createClub(
  server: Pick<TestServer, "send">,
  changes: object = {},
) {
  const owner = await registerPerson(server, { displayName: "Věra Horáková" });
  const activity = await createActivity(owner, changes);
  const member = await addMember(server, activity);
  return { owner, activity, member, session: activity.nextSessions[0] };
}
