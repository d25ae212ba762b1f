import { sessionIdOf, weeklySessions } from "@lednacek/domain/schedule";
import { t } from "@lednacek/i18n";
import type { Session } from "@lednacek/types/session";
import type { NewSession } from "@lednacek/types/sessionChanges";

import type { Dependencies } from "../../dependencies";
import { notPossible } from "../../refusal";
import { makeManageActivity } from "../activity/changeActivity";
import { announceChange, makeAnnouncementLimit } from "./announceChange";
import { makeChangeSession, type SessionChange } from "./changeSession";
import type { SessionAddress } from "./sessionPath";
import { makeSessionRepository } from "./sessionRepository";
import { toSession } from "./sessionView";
import { seasonOn, storeOneOff } from "./storeOneOff";

/** In a weekly session's time a deletion would leave a gap, which the next edit would fill again. */
async function requireRemovable({
  transaction,
  activity,
  session,
  now,
}: SessionChange): Promise<void> {
  if (!session.oneOff || session.opensAt <= now)
    throw notPossible("notRemovable", t("session:refusal.notRemovable"));

  const season = await seasonOn(transaction, activity.id, session.date);
  const itsDay = { from: session.date, to: session.date };
  const replacesWeekly = weeklySessions(
    season?.rules ?? [],
    itsDay,
    activity,
  ).some(({ startsAt }) => sessionIdOf(activity.id, startsAt) === session.id);
  if (replacesWeekly)
    throw notPossible("notRemovable", t("session:refusal.replacesWeekly"));
}

export function makeOneOffUsecase(dependencies: Dependencies) {
  const manageActivity = makeManageActivity(dependencies);
  const changeSession = makeChangeSession(dependencies);
  const announcementLimit = makeAnnouncementLimit(dependencies.database);

  return {
    async add(
      userId: string,
      activityId: string,
      fields: NewSession,
    ): Promise<Session> {
      await announcementLimit.spend(userId);
      return manageActivity(userId, activityId, async (change) => {
        const { transaction, activity, now } = change;
        const session = await storeOneOff(transaction, activity, fields, now);
        await announceChange("added", { ...change, session }, userId);
        return toSession(session);
      });
    },

    /** For one added by mistake. Once it has opened it is history, and can only be cancelled. */
    remove: (userId: string, address: SessionAddress): Promise<void> =>
      changeSession(userId, address, async (change) => {
        const { transaction, session } = change;
        await requireRemovable(change);
        await makeSessionRepository(transaction).remove(session.id);
        if (session.cancelReason === null)
          await announceChange("removed", change, userId);
      }),
  };
}
