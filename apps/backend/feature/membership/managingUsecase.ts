import { toPragueDate } from "@lednacek/domain/pragueTime";
import type { RoleChange } from "@lednacek/types/membership";

import type { Dependencies } from "../../dependencies";
import type { Database } from "../../infra/database/database";
import {
  type ActivityRow,
  makeAccessRepository,
} from "../activity/accessRepository";
import {
  requireAdministrator,
  requireNotArchived,
  requireOwner,
} from "../activity/accessRules";
import { makeSubscriptionRepository } from "../calendar/subscriptionRepository";
import { notifyMembers } from "../notification/notifyMembers";
import { type Decision, joinDecisionPush } from "./joinPushes";
import {
  requireApplicant,
  requireMemberBelowOwner,
  requirePossibleOwner,
  type Target,
} from "./managingRules";
import {
  type MembershipKey,
  type MembershipRow,
  makeMembershipRepository,
} from "./membershipRepository";
import { makeRosterRepository } from "./rosterRepository";

type Locked = {
  transaction: Database;
  activity: ActivityRow;
  target: Target | undefined;
};

/** What administrators do with the memberships of others. */
export function makeManagingUsecase({ database, clock }: Dependencies) {
  function asAdministrator(
    callerId: string,
    key: MembershipKey,
    change: (locked: Locked) => Promise<MembershipRow>,
  ): Promise<MembershipRow> {
    return database.transaction(async (transaction) => {
      const access = await makeAccessRepository(transaction).lockAndFind(
        key.activityId,
        callerId,
      );
      const { activity } = requireAdministrator(access);
      requireNotArchived(activity);
      const target = await makeRosterRepository(transaction).find(key, clock());
      return change({ transaction, activity, target });
    });
  }

  return {
    decide: (callerId: string, key: MembershipKey, decision: Decision) =>
      asAdministrator(
        callerId,
        key,
        async ({ transaction, activity, target }) => {
          requireApplicant(target);
          const push = joinDecisionPush(activity, key.userId, decision);
          await notifyMembers(transaction, push);
          const memberships = makeMembershipRepository(transaction);
          return decision === "approved"
            ? memberships.activate({ ...key, role: "member", now: clock() })
            : memberships.end(key, "rejected", clock());
        },
      ),

    changeRole: (callerId: string, key: MembershipKey, { role }: RoleChange) =>
      asAdministrator(callerId, key, ({ transaction, target }) => {
        requireMemberBelowOwner(target);
        return makeMembershipRepository(transaction).setRole(key, role);
      }),

    remove: (callerId: string, key: MembershipKey) =>
      asAdministrator(callerId, key, async ({ transaction, target }) => {
        requireMemberBelowOwner(target);
        await makeSubscriptionRepository(transaction).remove(key);
        const memberships = makeMembershipRepository(transaction);
        return memberships.end(key, "removed", clock());
      }),

    /** The former owner stays as an administrator. It works in the archive too, so they can leave. */
    transferOwnership: (
      callerId: string,
      key: MembershipKey,
    ): Promise<MembershipRow> =>
      database.transaction(async (transaction) => {
        requireOwner(
          await makeAccessRepository(transaction).lockAndFind(
            key.activityId,
            callerId,
          ),
        );
        const target = await makeRosterRepository(transaction).find(
          key,
          clock(),
        );
        requirePossibleOwner(target, toPragueDate(clock()));

        const memberships = makeMembershipRepository(transaction);
        await memberships.setRole({ ...key, userId: callerId }, "admin");
        return memberships.setRole(key, "owner");
      }),
  };
}
