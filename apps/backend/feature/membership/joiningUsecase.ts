import { t } from "@lednacek/i18n";
import { formatNumber } from "@lednacek/i18n/formatNumber";
import type { Membership } from "@lednacek/types/membership";

import type { Dependencies } from "../../dependencies";
import type { Database } from "../../infra/database/database";
import { makeRateLimit } from "../../rateLimit/rateLimit";
import { forbidden, notPossible } from "../../refusal";
import {
  joinNeedsApproval,
  requireNotArchived,
  requireVisible,
} from "../activity/accessRules";
import { makeChangeActivity } from "../activity/changeActivity";
import { makeSubscriptionRepository } from "../calendar/subscriptionRepository";
import { notifyMembers } from "../notification/notifyMembers";
import { admit } from "./admit";
import { joinRequestPush } from "./joinPushes";
import {
  type MembershipKey,
  makeMembershipRepository,
} from "./membershipRepository";
import { toMembership } from "./membershipView";

// Both count requests too, so an approval always has room.
const MAX_PEOPLE_IN_ACTIVITY = 2000;
const MAX_ACTIVITIES_OF_USER = 100;

async function requireRoom(
  transaction: Database,
  { activityId, userId }: MembershipKey,
): Promise<void> {
  const memberships = makeMembershipRepository(transaction);
  if ((await memberships.countInActivity(activityId)) >= MAX_PEOPLE_IN_ACTIVITY)
    throw notPossible(
      "activityFull",
      t("membership:refusal.activityFull", {
        max: formatNumber(MAX_PEOPLE_IN_ACTIVITY),
      }),
    );
  if ((await memberships.countOfUser(userId)) >= MAX_ACTIVITIES_OF_USER)
    throw notPossible(
      "tooManyMemberships",
      t("membership:refusal.tooManyMemberships", {
        max: MAX_ACTIVITIES_OF_USER,
      }),
    );
}

/** What users do with their own membership. A repeated call changes nothing. */
export function makeJoiningUsecase(dependencies: Dependencies) {
  const changeActivity = makeChangeActivity(dependencies);
  // Each new request notifies the administrators.
  const joinLimit = makeRateLimit(dependencies.database, {
    name: "join",
    times: 20,
    perMinutes: 24 * 60,
  });

  return {
    async join(
      userId: string,
      activityId: string,
      invitation?: string,
    ): Promise<Membership> {
      await joinLimit.spend(userId, activityId);
      const key = { activityId, userId };

      return changeActivity(userId, activityId, async (change) => {
        const { transaction, access, now } = change;
        const { activity } = requireVisible(access, invitation);
        const memberships = makeMembershipRepository(transaction);
        const current = await memberships.find(key);
        if (current?.state === "active") return current;

        requireNotArchived(activity);
        if (current?.state !== "pending") await requireRoom(transaction, key);
        if (!joinNeedsApproval(activity, current?.needsApproval))
          return admit(transaction, key, now);
        if (current?.state === "pending") return current;

        await notifyMembers(transaction, joinRequestPush(activity));
        return memberships.request(key, now);
      }).then(toMembership);
    },

    /** Also withdraws a request. */
    leave(userId: string, activityId: string): Promise<Membership> {
      const key = { activityId, userId };

      return changeActivity(userId, activityId, async (change) => {
        const { transaction, access, now } = change;
        requireVisible(access);
        const memberships = makeMembershipRepository(transaction);
        const current = await memberships.find(key);
        if (current?.state === "left") return current;
        if (current?.state !== "active" && current?.state !== "pending")
          throw forbidden("membersOnly", t("server:membersOnly"));
        if (current.role === "owner")
          throw notPossible(
            "ownerCannotLeave",
            t("membership:refusal.ownerCannotLeave"),
          );

        await makeSubscriptionRepository(transaction).remove(key);
        return memberships.end(key, "left", now);
      }).then(toMembership);
    },
  };
}
