import type { CalendarDate } from "@lednacek/domain/calendarDate";
import { sessionIdOf, sessionTimesOf } from "@lednacek/domain/schedule";
import { t } from "@lednacek/i18n";
import type { Session } from "@lednacek/types/session";
import type { NewSession } from "@lednacek/types/sessionChanges";

import type { Dependencies } from "../../dependencies";
import type { Database } from "../../infra/database/database";
import { invalid, notPossible } from "../../refusal";
import { makeSeasonRepository } from "../activity/seasonRepository";
import { announceChange, makeAnnouncementLimit } from "./announceChange";
import { lockAsAdministrator, makeChangeSession } from "./changeSession";
import type { SessionAddress } from "./sessionPath";
import { makeSessionRepository } from "./sessionRepository";
import { toSession } from "./sessionView";

const MAX_ONE_OFFS_A_SEASON = 100;

async function seasonWithRoomOn(
  transaction: Database,
  activityId: string,
  date: CalendarDate,
): Promise<string> {
  const seasons = await makeSeasonRepository(transaction).list(activityId);
  const season = seasons.find(
    ({ startDate, endDate }) => startDate <= date && date <= endDate,
  );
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

export function makeOneOffUsecase(dependencies: Dependencies) {
  const { database, clock } = dependencies;
  const changeSession = makeChangeSession(dependencies);
  const limit = makeAnnouncementLimit(database);

  return {
    async add(
      userId: string,
      activityId: string,
      { place, ...slot }: NewSession,
    ): Promise<Session> {
      await limit.spend(userId);
      return database.transaction(async (transaction) => {
        const activity = await lockAsAdministrator(
          transaction,
          activityId,
          userId,
        );
        const now = clock();
        const seasonId = await seasonWithRoomOn(
          transaction,
          activityId,
          slot.date,
        );
        const times = sessionTimesOf(slot, activity);
        if (times.endsAt <= now)
          throw invalid({ startTime: t("session:refusal.ended") });

        const session = await makeSessionRepository(
          transaction,
        ).insertUnlessTaken({
          id: sessionIdOf(activityId, times.startsAt),
          activityId,
          seasonId,
          kind: activity.kind,
          oneOff: true,
          ...times,
          ...(place ?? { placeName: activity.placeName }),
        });
        if (!session) throw invalid({ startTime: t("session:refusal.taken") });

        await announceChange(
          "added",
          { transaction, activity, session, now },
          userId,
        );
        return toSession(session);
      });
    },

    /** For one added by mistake. Once it has opened it is history, and can only be cancelled. */
    remove: (userId: string, address: SessionAddress): Promise<void> =>
      changeSession(userId, address, async (change) => {
        const { transaction, session, now } = change;
        if (!session.oneOff || session.opensAt <= now)
          throw notPossible("notRemovable", t("session:refusal.notRemovable"));

        await makeSessionRepository(transaction).remove(session.id);
        if (session.cancelReason === null)
          await announceChange("removed", change, userId);
      }),
  };
}
