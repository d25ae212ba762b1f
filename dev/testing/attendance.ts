import { shiftDate } from "@lednacek/domain/calendarDate";
import { pragueInstant } from "@lednacek/domain/pragueTime";
import { sessionIdOf } from "@lednacek/domain/schedule";
import type { Ranking } from "@lednacek/types/ranking";

import { bodyOf, type Client } from "./client";
import { checkIn, createClub } from "./clubs";
import type { TestServer } from "./testServer";

const FIRST_SATURDAY = "2026-11-07";

export function weeks(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export function cancelSession(
  administrator: Client,
  session: { id: string },
  reason = "Vysoký průtok",
) {
  return bodyOf(
    administrator.put(`/sessions/${session.id}/cancellation`, { reason }),
  );
}

export function restoreSession(administrator: Client, session: { id: string }) {
  return bodyOf(administrator.delete(`/sessions/${session.id}/cancellation`));
}

export function recordPresence(
  administrator: Client,
  session: { id: string },
  member: { id: string },
) {
  return bodyOf(
    administrator.put(`/sessions/${session.id}/attendances/${member.id}`),
  );
}

/** The member's own line of the ranking, as `4/5`. */
export async function ownScore(
  member: Client,
  activity: { id: string },
  seasonId?: string,
) {
  const season = seasonId ? `&seasonId=${seasonId}` : "";
  const { rows }: Ranking = await bodyOf(
    member.get(`/ranking?activityId=${activity.id}${season}`),
  );
  const own = rows.find((row) => row.isOwn);
  return `${own?.attended}/${own?.held}`;
}

/**
 * A club founded as its season begins, with ways to live through that season. Week 1 is Saturday
 * 7 November 2026. Sessions run from 8:00 to 9:00, and their windows from 7:30 to 10:00.
 */
export async function startSeason(
  server: Pick<TestServer, "send" | "setClock">,
  changes: object = {},
) {
  await server.setClock("2026-11-01T12:00:00+01:00");
  const { owner, activity, member } = await createClub(server, changes);

  const instantIn = (week: number, time: string) =>
    pragueInstant(shiftDate(FIRST_SATURDAY, week - 1, "week"), time);
  const sessionIn = (week: number) => ({
    id: sessionIdOf(activity.id, instantIn(week, "08:00")),
  });
  const goToWeek = (week: number, time = "12:00") =>
    server.setClock(instantIn(week, time).toISOString());

  /** Checks the people in on each of these Saturdays, and leaves the clock at noon of the last. */
  async function attend(weekNumbers: number[], ...people: Client[]) {
    for (const week of weekNumbers) {
      await goToWeek(week, "08:10");
      await Promise.all(
        people.map((person) => checkIn(person, sessionIn(week))),
      );
      await goToWeek(week);
    }
  }

  return { owner, activity, member, sessionIn, goToWeek, attend };
}
