import { t } from "@lednacek/i18n";

import type { Dependencies } from "../../dependencies";
import { notFound, notPossible } from "../../refusal";
import { makeImportRepository } from "../diary/importRepository";
import { makeChangeSession } from "../session/changeSession";
import type { SessionAddress } from "../session/sessionPath";
import type { SessionRow } from "../session/sessionRepository";
import { makePresenceRepository } from "./presenceRepository";

function requireStarted(session: SessionRow, now: Date): void {
  if (now < session.startsAt)
    throw notPossible("notStarted", t("session:refusal.notStarted"));
}

export function makeCorrectionUsecase(dependencies: Dependencies) {
  const changeSession = makeChangeSession(dependencies);

  return {
    record: (
      callerId: string,
      address: SessionAddress,
      userId: string,
    ): Promise<void> =>
      changeSession(callerId, address, async (change) => {
        const { transaction, session, now } = change;
        requireStarted(session, now);
        if (session.cancelReason !== null)
          throw notPossible("cancelled", t("session:refusal.cancelled"));

        const presences = makePresenceRepository(transaction);
        if (!(await presences.wasEverMember(address.activityId, userId, now)))
          throw notFound(t("session:refusal.memberNotFound"));

        await presences.record({
          ...address,
          userId,
          recordedById: callerId,
          confirmedAt: now,
        });
        await makeImportRepository(transaction).importMissing(userId, now);
      }),

    remove: (
      callerId: string,
      address: SessionAddress,
      userId: string,
    ): Promise<void> =>
      changeSession(callerId, address, async (change) => {
        const { transaction, session, now } = change;
        requireStarted(session, now);
        await makePresenceRepository(transaction).remove(session.id, userId);
        await makeImportRepository(transaction).removeUnattended(userId);
      }),
  };
}
