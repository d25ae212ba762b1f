import type { Activity } from "@lednacek/types/activity";
import type { SeasonSessions, Session } from "@lednacek/types/session";

import { bodyOf, type Client } from "../testing/client";
import { checkIn } from "../testing/clubs";
import type { Regular } from "./people";
import type { TimeMachine } from "./timeMachine";

/** The sessions of the activity's season, split at the present. */
export async function sessionsOf(
  world: TimeMachine,
  reader: Client,
  activity: Activity,
) {
  const { sessions }: SeasonSessions = await bodyOf(
    reader.get(
      `/activities/${activity.id}/sessions?seasonId=${activity.seasonId}`,
    ),
  );
  return {
    past: sessions.filter(
      (session) => new Date(session.closesAt) < world.present,
    ),
    future: sessions.filter(
      (session) => new Date(session.opensAt) > world.present,
    ),
  };
}

export async function attend(
  world: TimeMachine,
  { lat, lng }: Activity,
  sessions: Session[],
  people: Regular[],
): Promise<void> {
  for (const [sessionIndex, session] of sessions.entries()) {
    world.goTo(session.startsAt);
    const present = people.filter(
      (person, index) => (sessionIndex + index + 1) % person.missesEvery !== 0,
    );
    for (const person of present) await checkIn(person, session, { lat, lng });
  }
}

/** A believable river: about 3 °C in early February and 17 °C in August. */
export function riverTemperature(time: string): number {
  const days = (Date.parse(time) - Date.parse("2026-02-05")) / 86_400_000;
  return (
    10 - 7 * Math.cos((days / 365.25) * 2 * Math.PI) + 0.3 * Math.sin(days)
  );
}
