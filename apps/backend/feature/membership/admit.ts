import { periodInSeason } from "@lednacek/domain/consistency";

import type { Database } from "../../infra/database/database";
import { makeSeasonRepository } from "../activity/seasonRepository";
import { makePeriodRepository } from "../attendance/periodRepository";
import { chooseSeason, spanOf } from "../attendance/seasonChoice";
import {
  type MembershipKey,
  type MembershipRow,
  makeMembershipRepository,
} from "./membershipRepository";

/** Makes somebody an active member. If they were one earlier in the season, that joining stands. */
export async function admit(
  transaction: Database,
  key: MembershipKey,
  now: Date,
): Promise<MembershipRow> {
  const seasons = await makeSeasonRepository(transaction).list(key.activityId);
  const periods = await makePeriodRepository(transaction).list(
    key.activityId,
    key.userId,
  );
  const { season } = chooseSeason(seasons, undefined, now);
  const since = periodInSeason(periods, spanOf(season))?.joinedAt;
  return makeMembershipRepository(transaction).activate({
    ...key,
    role: "member",
    now,
    since,
  });
}
