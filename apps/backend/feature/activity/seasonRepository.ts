import type { WeeklyRule } from "@lednacek/domain/season";
import { scheduleRules, seasons } from "@lednacek/drizzle/schema/activities";
import type { SeasonFields } from "@lednacek/types/season";
import { eq, getTableColumns, sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { once, onlyRow } from "../../infra/database/queryTools";

export type SeasonRow = typeof seasons.$inferSelect & { rules: WeeklyRule[] };

export function makeSeasonRepository(database: Database) {
  const listQuery = once(() =>
    database
      .select({
        ...getTableColumns(seasons),
        rules: sql<WeeklyRule[]>`json_agg(
          json_build_object(
            'weekday', ${scheduleRules.weekday},
            'startTime', ${scheduleRules.startTime},
            'durationMin', ${scheduleRules.durationMin}
          ) order by ${scheduleRules.weekday}, ${scheduleRules.startTime})`,
      })
      .from(seasons)
      .innerJoin(scheduleRules, eq(scheduleRules.seasonId, seasons.id))
      .where(eq(seasons.activityId, sql.placeholder("activityId")))
      .groupBy(seasons.id)
      .orderBy(seasons.startDate)
      .prepare("list_seasons"),
  );

  async function insertRules(
    seasonId: string,
    rules: WeeklyRule[],
  ): Promise<void> {
    await database
      .insert(scheduleRules)
      .values(rules.map((rule) => ({ ...rule, seasonId })));
  }

  return {
    /** Earliest first. An activity has at least one season, and no two overlap. */
    list(activityId: string): Promise<SeasonRow[]> {
      return listQuery().execute({ activityId });
    },

    async insert(
      activityId: string,
      { seasonStart, seasonEnd, rules }: SeasonFields,
    ): Promise<void> {
      const season = await database
        .insert(seasons)
        .values({ activityId, startDate: seasonStart, endDate: seasonEnd })
        .returning({ id: seasons.id })
        .then(onlyRow);
      await insertRules(season.id, rules);
    },

    async update(
      seasonId: string,
      { seasonStart, seasonEnd, rules }: SeasonFields,
    ): Promise<void> {
      await database
        .update(seasons)
        .set({ startDate: seasonStart, endDate: seasonEnd })
        .where(eq(seasons.id, seasonId));
      await database
        .delete(scheduleRules)
        .where(eq(scheduleRules.seasonId, seasonId));
      await insertRules(seasonId, rules);
    },
  };
}
