import type { CalendarDate } from "@lednacek/domain/calendarDate";
import { sessionIdOf, sessionTimesOf } from "@lednacek/domain/schedule";
import { t } from "@lednacek/i18n";
import type { NewSession } from "@lednacek/types/sessionChanges";

import type { Database } from "../../infra/database/database";
import { invalid, notPossible } from "../../refusal";
import type { ActivityRow } from "../activity/accessRepository";
import {
  makeSeasonRepository,
  type SeasonRow,
} from "../activity/seasonRepository";
import { makeSessionRepository, type SessionRow } from "./sessionRepository";

const MAX_ONE_OFFS_A_SEASON = 100;

export async function seasonOn(
  transaction: Database,
  activityId: string,
  date: CalendarDate,
): Promise<SeasonRow | undefined> {
  const seasons = await makeSeasonRepository(transaction).list(activityId);
  return seasons.find(
    ({ startDate, endDate }) => startDate <= date && date <= endDate,
  );
}

async function seasonWithRoomOn(
  transaction: Database,
  activityId: string,
  date: CalendarDate,
): Promise<string> {
  const season = await seasonOn(transaction, activityId, date);
  if (!season) throw invalid({ date: t("session:refusal.outsideSeason") });

  const oneOffs = await makeSessionRepository(transaction).countOneOffs(
    season.id,
  );
  if (oneOffs >= MAX_ONE_OFFS_A_SEASON)
    throw notPossible(
      "tooManySessions",
      t("session:refusal.tooMany", { max: MAX_ONE_OFFS_A_SEASON }),
    );
  return season.id;
}

/** A cancelled session that has not opened gives way, so a club can meet elsewhere at its usual time. */
async function freeStartTime(
  transaction: Database,
  sessionId: string,
  now: Date,
): Promise<void> {
  const sessions = makeSessionRepository(transaction);
  const other = await sessions.find(sessionId);
  if (!other) return;
  if (other.cancelReason === null || other.opensAt <= now)
    throw invalid({ startTime: t("session:refusal.taken") });
  await sessions.remove(sessionId);
}

export async function storeOneOff(
  transaction: Database,
  activity: ActivityRow,
  { place, ...slot }: NewSession,
  now: Date,
): Promise<SessionRow> {
  const seasonId = await seasonWithRoomOn(transaction, activity.id, slot.date);
  const times = sessionTimesOf(slot, activity);
  if (times.endsAt <= now)
    throw invalid({ startTime: t("session:refusal.ended") });

  const id = sessionIdOf(activity.id, times.startsAt);
  await freeStartTime(transaction, id, now);
  return makeSessionRepository(transaction).insert({
    id,
    activityId: activity.id,
    seasonId,
    kind: activity.kind,
    oneOff: true,
    ...times,
    ...(place ?? { placeName: activity.placeName }),
  });
}
