import { type CalendarDate, shiftDate } from "@lednacek/domain/calendarDate";
import { toPragueDate } from "@lednacek/domain/pragueTime";
import { sessionIdOf, weeklySessions } from "@lednacek/domain/schedule";
import { planScheduleChange } from "@lednacek/domain/scheduleChange";

import type { Database } from "../../infra/database/database";
import type { ActivityRow } from "./accessRepository";
import {
  makeScheduleRepository,
  type NewSessionRow,
} from "./scheduleRepository";
import { makeSeasonRepository, type SeasonRow } from "./seasonRepository";

function sessionsOf(
  activity: ActivityRow,
  season: SeasonRow,
  earliest: CalendarDate,
): NewSessionRow[] {
  const from = season.startDate > earliest ? season.startDate : earliest;
  const dates = { from, to: season.endDate };
  return weeklySessions(season.rules, dates, activity).map((times) => ({
    ...times,
    id: sessionIdOf(activity.id, times.startsAt),
    activityId: activity.id,
    seasonId: season.id,
    kind: activity.kind,
    placeName: activity.placeName,
  }));
}

/** Brings the stored sessions in line with the activity and its seasons, as they were just saved. */
export async function storeSessions(
  transaction: Database,
  activity: ActivityRow,
  now: Date,
): Promise<{ hasNewTimes: boolean }> {
  const schedule = makeScheduleRepository(transaction);
  // Last night's session may still be running.
  const yesterday = shiftDate(toPragueDate(now), -1, "day");

  const seasons = await makeSeasonRepository(transaction).list(activity.id);
  const stored = await schedule.lockFrom(activity.id, yesterday);
  const wanted = seasons.flatMap((season) =>
    sessionsOf(activity, season, yesterday),
  );

  const plan = planScheduleChange(stored, wanted, now);
  await schedule.remove(plan.idsToRemove);
  await schedule.save(plan.toSave);
  await schedule.renameUsualPlace(activity.id, activity.placeName, now);
  await schedule.followSeasons(activity.id, now);
  return { hasNewTimes: plan.hasNewTimes };
}
