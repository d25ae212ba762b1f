import { markOf, periodInSeason, scoreOf } from "@lednacek/domain/consistency";
import { canManage } from "@lednacek/domain/roles";
import type { SeasonSessions, SessionDetail } from "@lednacek/types/session";

import type { Dependencies } from "../../dependencies";
import { makeAccessRepository } from "../activity/accessRepository";
import { requireMember } from "../activity/accessRules";
import { makeSeasonRepository } from "../activity/seasonRepository";
import { makePeriodRepository } from "../attendance/periodRepository";
import { makePresenceRepository } from "../attendance/presenceRepository";
import { chooseSeason, spanOf } from "../attendance/seasonChoice";
import { requireSession } from "./changeSession";
import { toSessionDetail } from "./sessionDetailView";
import type { SessionAddress } from "./sessionPath";
import { makeSessionRepository } from "./sessionRepository";
import { toOwnSession } from "./sessionView";

export function makeReadSessionUsecase({ database, clock }: Dependencies) {
  const access = makeAccessRepository(database);
  const seasons = makeSeasonRepository(database);
  const sessions = makeSessionRepository(database);
  const presences = makePresenceRepository(database);
  const periods = makePeriodRepository(database);

  return {
    async list(
      userId: string,
      activityId: string,
      seasonId: string | undefined,
    ): Promise<SeasonSessions> {
      const reader = requireMember(await access.find(activityId, userId));
      const now = clock();
      const choice = chooseSeason(
        await seasons.list(activityId),
        seasonId,
        now,
      );
      const period = periodInSeason(
        await periods.list(activityId, userId),
        spanOf(choice.season),
      );

      const rows = await sessions.listOwn(choice.season.id, userId);
      const marked = rows.map((row) => ({
        ...toOwnSession(row),
        mark: markOf(row.session, row.source, period, now),
      }));
      return {
        ...choice,
        sessions: marked,
        score: scoreOf(marked.map(({ mark }) => mark)),
        canManage: canManage(reader.role, reader.activity),
      };
    },

    async read(
      userId: string,
      address: SessionAddress,
    ): Promise<SessionDetail> {
      const reader = requireMember(
        await access.find(address.activityId, userId),
      );
      const now = clock();
      const session = requireSession(await sessions.find(address.sessionId));
      return toSessionDetail(
        session,
        await presences.list(address, now),
        { ...reader, userId },
        now,
      );
    },
  };
}
