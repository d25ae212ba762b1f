import {
  isAttended,
  isCounted,
  markOf,
  periodInSeason,
  scoreOf,
} from "@lednacek/domain/consistency";
import type { SeasonDates } from "@lednacek/domain/season";
import type { HomeActivity } from "@lednacek/types/home";

import { spanOf } from "../attendance/seasonChoice";
import type { OwnSessionRow } from "../session/sessionRepository";
import { toOwnSession } from "../session/sessionView";
import type { HomeRow } from "./homeRepository";
import type { HistoryRow } from "./homeSessionRepository";

const RECENT_SESSIONS = 8;

type AcrossActivities = {
  agenda: OwnSessionRow[];
  history: HistoryRow[];
  requests: Map<string, number>;
};

export function toHomeActivity(
  { activity, periods, season }: HomeRow & { season: SeasonDates | undefined },
  { agenda, history, requests }: AcrossActivities,
  now: Date,
): HomeActivity {
  const period = season && periodInSeason(periods, spanOf(season));
  const marks = history
    .filter((session) => session.activityId === activity.id)
    .map((session) => markOf(session, session.source, period, now));

  return {
    ...activity,
    sessions: agenda
      .filter(({ session }) => session.activityId === activity.id)
      .map(toOwnSession),
    waitingRequests: requests.get(activity.id) ?? 0,
    score: scoreOf(marks),
    recentAttendance: marks
      .filter(isCounted)
      .slice(-RECENT_SESSIONS)
      .map(isAttended),
  };
}
