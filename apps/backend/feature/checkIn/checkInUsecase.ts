import { isCheckInOpen, isNearEnough } from "@lednacek/domain/checkIn";
import { metresBetween } from "@lednacek/domain/distance";
import type { CheckInResult, Fix } from "@lednacek/types/checkIn";

import type { Dependencies } from "../../dependencies";
import { requireMember } from "../activity/accessRules";
import type { SessionAddress } from "../session/sessionPath";
import { pinOf } from "../session/sessionView";
import { makeCheckInRepository } from "./checkInRepository";

export function makeCheckInUsecase({ database, clock }: Dependencies) {
  const checkIns = makeCheckInRepository(database);

  /** A second tap, a cancellation or a schedule edit can still get there first. */
  async function confirm(
    userId: string,
    address: SessionAddress,
    now: Date,
  ): Promise<CheckInResult> {
    if (await checkIns.insert(address, userId, now))
      return { outcome: "confirmed" };

    const state = await checkIns.findState(address, userId);
    return {
      outcome: state?.attendanceId ? "alreadyConfirmed" : "noSessionNow",
    };
  }

  return {
    /** The fix ends here: it is handed to no query, so no table or error can hold it. */
    async checkIn(
      userId: string,
      address: SessionAddress,
      fix: Fix,
    ): Promise<CheckInResult> {
      const now = clock();
      const state = await checkIns.findState(address, userId);
      const { activity } = requireMember(state);
      if (state?.attendanceId) return { outcome: "alreadyConfirmed" };

      const session = state?.session;
      if (!session || activity.archived || !isCheckInOpen(session, now))
        return { outcome: "noSessionNow" };

      const distanceM = metresBetween(fix, pinOf(session, activity));
      if (!isNearEnough(distanceM, activity.radiusM, fix.accuracy ?? 0))
        return { outcome: "tooFar", distanceM: Math.round(distanceM) };

      return confirm(userId, address, now);
    },
  };
}
