import { t } from "@lednacek/i18n";

import type { Dependencies } from "../../dependencies";
import type { Database } from "../../infra/database/database";
import { makeRateLimit } from "../../rateLimit/rateLimit";
import { forbidden, notPossible } from "../../refusal";
import { makeAccessRepository } from "../activity/accessRepository";
import { requireNotArchived, requireVisible } from "../activity/accessRules";
import { makeSubscriptionRepository } from "../calendar/subscriptionRepository";
import { notifyMembers } from "../notification/notifyMembers";
import { joinRequestPush } from "./joinPushes";
import {
  type MembershipKey,
  type MembershipRow,
  makeMembershipRepository,
} from "./membershipRepository";

// Both count requests too, so an approval always has room.
const MAX_PEOPLE_IN_ACTIVITY = 2000;
const MAX_ACTIVITIES_OF_USER = 100;
// Each new request notifies the administrators.
const JOINS_TO_ONE_ACTIVITY = { name: "join", times: 20, perMinutes: 24 * 60 };

async function requireRoom(
  transaction: Database,
  { activityId, userId }: MembershipKey,
): Promise<void> {
  const memberships = makeMembershipRepository(transaction);
  if ((await memberships.countInActivity(activityId)) >= MAX_PEOPLE_IN_ACTIVITY)
    throw notPossible(
      "activityFull",
      t("membership:refusal.activityFull", { max: MAX_PEOPLE_IN_ACTIVITY }),
    );
  if ((await memberships.countOfUser(userId)) >= MAX_ACTIVITIES_OF_USER)
    throw notPossible(
      "tooManyMemberships",
      t("membership:refusal.tooManyMemberships", {
        max: MAX_ACTIVITIES_OF_USER,
      }),
    );
}

/** What users do with their own membership. Repeating either call changes nothing. */
export function makeJoiningUsecase({ database, clock }: Dependencies) {
  const joinLimit = makeRateLimit(database, JOINS_TO_ONE_ACTIVITY);

  async function admitOrApply(
    transaction: Database,
    key: MembershipKey,
    invitation?: string,
  ): Promise<MembershipRow> {
    const access = await makeAccessRepository(transaction).lockAndFind(
      key.activityId,
      key.userId,
    );
    const { activity } = requireVisible(access, invitation);
    const memberships = makeMembershipRepository(transaction);
    const current = await memberships.find(key);
    if (current?.state === "active") return current;

    requireNotArchived(activity);
    if (current?.state !== "pending") await requireRoom(transaction, key);
    if (activity.visibility === "public" && !current?.needsApproval)
      return memberships.activate({ ...key, role: "member", now: clock() });
    if (current?.state === "pending") return current;

    await notifyMembers(transaction, joinRequestPush(activity));
    return memberships.request(key, clock());
  }

  return {
    async join(
      key: MembershipKey,
      invitation?: string,
    ): Promise<MembershipRow> {
      await joinLimit.spend(key.userId, key.activityId);
      return database.transaction((transaction) =>
        admitOrApply(transaction, key, invitation),
      );
    },

    /** Also withdraws a request. */
    leave: (key: MembershipKey): Promise<MembershipRow> =>
      database.transaction(async (transaction) => {
        requireVisible(
          await makeAccessRepository(transaction).lockAndFind(
            key.activityId,
            key.userId,
          ),
        );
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
        return memberships.end(key, "left", clock());
      }),
  };
}
