import type { Score } from "@lednacek/domain/consistency";

import type { SeasonChoice } from "./session";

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
