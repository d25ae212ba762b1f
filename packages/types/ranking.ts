import type { Score } from "@lednacek/domain/consistency";

import { idSchema } from "./fields";
import { type SeasonChoice, seasonQuerySchema } from "./session";

export const rankingQuerySchema = seasonQuerySchema.extend({
  activityId: idSchema,
});

export type RankingRow = Score & {
  place: number;
  userId: string;
  displayName: string;
  isOwn: boolean;
};

export type Ranking = SeasonChoice & {
  sessionsHeld: number;
  rows: RankingRow[];
};
