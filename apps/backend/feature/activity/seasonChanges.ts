import { toPragueDate } from "@lednacek/domain/pragueTime";
import { seasonInPlay } from "@lednacek/domain/season";
import { t } from "@lednacek/i18n";
import { formatDate } from "@lednacek/i18n/formatDate";
import type { SeasonFields } from "@lednacek/types/season";

import type { Database } from "../../infra/database/database";
import { invalid, notFound, notPossible } from "../../refusal";
import { makeScheduleRepository } from "./scheduleRepository";
import { makeSeasonRepository, type SeasonRow } from "./seasonRepository";

type SeasonChange = {
  activityId: string;
  fields: SeasonFields & { seasonId?: string };
  now: Date;
};

function requireAfter(
  previous: SeasonRow | undefined,
  { seasonStart }: SeasonFields,
): void {
  if (!previous || seasonStart > previous.endDate) return;
  const date = formatDate(previous.endDate);
  throw invalid({
    seasonStart: t("activity:refusal.overlapsPrevious", { date }),
  });
}

function requireBefore(
  next: SeasonRow | undefined,
  { seasonEnd }: SeasonFields,
): void {
  if (!next || seasonEnd < next.startDate) return;
  const date = formatDate(next.startDate);
  throw invalid({ seasonEnd: t("activity:refusal.overlapsNext", { date }) });
}

/** Adds a season after the latest one, which runs on to its own end. */
export async function addSeason(
  transaction: Database,
  { activityId, fields, now }: SeasonChange,
): Promise<void> {
  const seasons = makeSeasonRepository(transaction);
  const today = toPragueDate(now);
  const latest = (await seasons.list(activityId)).at(-1);

  if (latest && latest.startDate > today)
    throw notPossible("seasonReady", t("activity:refusal.seasonReady"));
  requireAfter(latest, fields);
  if (fields.seasonEnd < today)
    throw invalid({ seasonEnd: t("activity:refusal.seasonOver") });

  await seasons.insert(activityId, fields);
}

export async function editSeason(
  transaction: Database,
  change: SeasonChange,
): Promise<void> {
  const { activityId, fields, now } = change;
  const seasons = makeSeasonRepository(transaction);
  const schedule = makeScheduleRepository(transaction);
  const all = await seasons.list(activityId);
  const season = fields.seasonId
    ? all.find(({ id }) => id === fields.seasonId)
    : seasonInPlay(all, toPragueDate(now));
  if (!season) throw notFound(t("activity:refusal.seasonNotFound"));

  // Next winter's dates typed over this winter's must not carry its ranking along.
  const meansNextSeason =
    fields.seasonStart > season.endDate &&
    (await schedule.hasOpenedSession(season.id, now));
  if (meansNextSeason) return addSeason(transaction, change);

  const index = all.indexOf(season);
  requireAfter(all[index - 1], fields);
  requireBefore(all[index + 1], fields);
  await seasons.update(season.id, fields);
}
