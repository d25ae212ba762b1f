import {
  byConsistency,
  isHeld,
  periodInSeason,
  scoreOf,
} from "@lednacek/domain/consistency";
import { memberNameFor } from "@lednacek/domain/memberName";
import type { Ranking } from "@lednacek/types/ranking";
import type { Season } from "@lednacek/types/session";

import type { Dependencies } from "../../dependencies";
import { makeAccessRepository } from "../activity/accessRepository";
import { requireMember } from "../activity/accessRules";
import { makeSeasonRepository } from "../activity/seasonRepository";
import { type MarkedMember, readRegister } from "../attendance/readRegister";
import { chooseSeason, spanOf } from "../attendance/seasonChoice";

/** Today's members who were also members in that season, most consistent first. */
function standingsIn(season: Season, members: MarkedMember[]) {
  const span = spanOf(season);
  return members
    .flatMap(({ state, periods, marks, ...member }) => {
      const period = periodInSeason(periods, span);
      if (state !== "active" || !period) return [];
      return { ...member, ...scoreOf(marks), joinedAt: period.joinedAt };
    })
    .sort(byConsistency);
}

export function makeRankingUsecase({ database, clock }: Dependencies) {
  const access = makeAccessRepository(database);
  const storedSeasons = makeSeasonRepository(database);

  return {
    async read(
      callerId: string,
      activityId: string,
      seasonId: string | undefined,
    ): Promise<Ranking> {
      const reader = requireMember(await access.find(activityId, callerId));
      const now = clock();
      const { season, seasons } = chooseSeason(
        await storedSeasons.list(activityId),
        seasonId,
        now,
      );
      const filter = { seasonId: season.id };
      const { sessions, members } = await readRegister(database, {
        activityId,
        seasons,
        filter,
        now,
      });

      const rows = standingsIn(season, members).map(
        ({ userId, displayName, attended, held }, index) => ({
          place: index + 1,
          userId,
          displayName: memberNameFor(reader, displayName),
          isOwn: userId === callerId,
          attended,
          held,
        }),
      );
      const sessionsHeld = sessions.filter((session) =>
        isHeld(session, now),
      ).length;
      return { season, seasons, sessionsHeld, rows };
    },
  };
}
