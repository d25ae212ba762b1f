import { pragueSpan, toPragueDate } from "@lednacek/domain/pragueTime";
import { type SeasonDates, seasonToShow } from "@lednacek/domain/season";
import type { Season, SeasonChoice } from "@lednacek/types/session";

import { notFound } from "../../refusal";

export function spanOf(season: SeasonDates): { start: Date; end: Date } {
  return pragueSpan({ from: season.startDate, to: season.endDate });
}

/** The activity's season that was asked for, or else the one whose scores show now. */
export function chooseSeason(
  stored: Season[],
  seasonId: string | undefined,
  now: Date,
): SeasonChoice {
  const seasons = stored.map(({ id, startDate, endDate }) => ({
    id,
    startDate,
    endDate,
  }));
  const season = seasonId
    ? seasons.find(({ id }) => id === seasonId)
    : seasonToShow(seasons, toPragueDate(now));
  if (!season) throw notFound();
  return { season, seasons };
}
