import { t } from "@lednacek/i18n";

import type { Dependencies } from "../../dependencies";
import { notPossible } from "../../refusal";
import { makeImportRepository } from "../diary/importRepository";
import { announceChange, makeAnnouncementLimit } from "./announceChange";
import { makeChangeSession } from "./changeSession";
import type { SessionAddress } from "./sessionPath";
import { makeSessionRepository } from "./sessionRepository";

export function makeEditSessionUsecase(dependencies: Dependencies) {
  const changeSession = makeChangeSession(dependencies);
  const announcementLimit = makeAnnouncementLimit(dependencies.database);

  return {
    /** A reason cancels the session, and null undoes that. */
    async setCancelReason(
      userId: string,
      address: SessionAddress,
      cancelReason: string | null,
    ): Promise<void> {
      await announcementLimit.spend(userId);
      await changeSession(userId, address, async (change) => {
        const { transaction, session } = change;
        await makeSessionRepository(transaction).update(session.id, {
          cancelReason,
        });

        const isCancelled = cancelReason !== null;
        const wasCancelled = session.cancelReason !== null;
        if (isCancelled === wasCancelled) return;
        await announceChange(
          isCancelled ? "cancelled" : "restored",
          { ...change, session: { ...session, cancelReason } },
          userId,
        );
      });
    },

    setWaterTemperature: (
      userId: string,
      address: SessionAddress,
      waterC: number | null,
    ): Promise<void> =>
      changeSession(userId, address, async ({ transaction, session, now }) => {
        if (session.kind !== "coldWater")
          throw notPossible("noWater", t("session:refusal.noWater"));
        if (now < session.opensAt)
          throw notPossible("notOpened", t("session:refusal.notOpened"));

        await makeSessionRepository(transaction).update(session.id, { waterC });
        await makeImportRepository(transaction).carryWaterTemperature(
          session.id,
          waterC,
          now,
        );
      }),
  };
}
