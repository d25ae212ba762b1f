import { datePart, timePart } from "@lednacek/domain/calendarDate";
import { addMinutes, toPragueTime } from "@lednacek/domain/pragueTime";
import type { Home } from "@lednacek/types/home";
import type { Session } from "@lednacek/types/session";

import { bodyOf, type Client } from "../testing/client";
import { SWIMMING_CLUB } from "./swimmingClub";
import type { TimeMachine } from "./timeMachine";

function staysOpen(session: Session, now: Date): boolean {
  return (
    session.cancelReason === null &&
    new Date(session.opensAt) <= now &&
    new Date(session.closesAt) > addMinutes(now, 30)
  );
}

/**
 * Whenever development starts, the swimming club has a session to check into. The developer may
 * have changed the club since, so a refusal here is no reason to stop.
 */
export async function openSessionNow(
  world: TimeMachine,
  owner: Client,
): Promise<void> {
  const { activities }: Home = await bodyOf(owner.get("/home"));
  const club = activities.find(({ name }) => name === SWIMMING_CLUB.name);
  if (
    !club ||
    club.sessions.some((session) => staysOpen(session, world.present))
  )
    return;

  if (club.seasonEnd < world.day(0)) {
    const season = {
      seasonStart: world.day(0),
      seasonEnd: world.day(180),
      rules: SWIMMING_CLUB.rules,
    };
    await owner.post(`/activities/${club.id}/seasons`, season);
  }
  const start = toPragueTime(
    addMinutes(world.present, -(world.present.getUTCMinutes() % 5)),
  );
  await owner.post(`/activities/${club.id}/sessions`, {
    date: datePart(start),
    startTime: timePart(start),
    durationMin: 180,
  });
}
