import { toPragueDate } from "@lednacek/domain/pragueTime";
import type { RoleChange } from "@lednacek/types/membership";

import type { Dependencies } from "../../dependencies";
import { requireOwner } from "../activity/accessRules";
import {
  makeChangeActivity,
  makeManageActivity,
} from "../activity/changeActivity";
import { makeSubscriptionRepository } from "../calendar/subscriptionRepository";
import { notifyMembers } from "../notification/notifyMembers";
import { admit } from "./admit";
import { type Decision, joinDecisionPush } from "./joinPushes";
import {
  requireApplicant,
  requireMemberBelowOwner,
  requirePossibleOwner,
} from "./managingRules";
import {
  type MembershipKey,
  makeMembershipRepository,
} from "./membershipRepository";
import { toMembership } from "./membershipView";
import { makeRosterRepository } from "./rosterRepository";

/** What administrators do with the memberships of others. */
export function makeManagingUsecase(dependencies: Dependencies) {
  const changeActivity = makeChangeActivity(dependencies);
  const manageActivity = makeManageActivity(dependencies);

  return {
    decide: (userId: string, key: MembershipKey, decision: Decision) =>
      manageActivity(userId, key.activityId, async (change) => {
        const { transaction, activity, now } = change;
        const target = await makeRosterRepository(transaction).find(key, now);
        requireApplicant(target);

        const push = joinDecisionPush(activity, key.userId, decision);
        await notifyMembers(transaction, push);
        return decision === "approved"
          ? admit(transaction, key, now)
          : makeMembershipRepository(transaction).end(key, "rejected", now);
      }).then(toMembership),

    setRole: (userId: string, key: MembershipKey, { role }: RoleChange) =>
      manageActivity(userId, key.activityId, async ({ transaction, now }) => {
        const target = await makeRosterRepository(transaction).find(key, now);
        requireMemberBelowOwner(target);

        return makeMembershipRepository(transaction).setRole(key, role);
      }).then(toMembership),

    remove: (userId: string, key: MembershipKey) =>
      manageActivity(userId, key.activityId, async ({ transaction, now }) => {
        const target = await makeRosterRepository(transaction).find(key, now);
        requireMemberBelowOwner(target);

        await makeSubscriptionRepository(transaction).remove(key);
        return makeMembershipRepository(transaction).end(key, "removed", now);
      }).then(toMembership),

    /** The former owner stays as an administrator. It works in the archive too, so they can leave. */
    transferOwnership: (userId: string, key: MembershipKey) =>
      changeActivity(userId, key.activityId, async (change) => {
        const { transaction, access, now } = change;
        requireOwner(access);
        const target = await makeRosterRepository(transaction).find(key, now);
        requirePossibleOwner(target, toPragueDate(now));

        const memberships = makeMembershipRepository(transaction);
        await memberships.setRole({ ...key, userId }, "admin");
        return memberships.setRole(key, "owner");
      }).then(toMembership),
  };
}
