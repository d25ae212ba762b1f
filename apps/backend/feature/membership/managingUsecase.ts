import { toPragueDate } from "@lednacek/domain/pragueTime";
import type { RoleChange } from "@lednacek/types/membership";

import type { Dependencies } from "../../dependencies";
import type { Database } from "../../infra/database/database";
import { makeAccessRepository } from "../activity/accessRepository";
import {
  requireAdministrator,
  requireNotArchived,
  requireOwner,
} from "../activity/accessRules";
import { makeSubscriptionRepository } from "../calendar/subscriptionRepository";
import { notifyMembers } from "../notification/notifyMembers";
import { joinDecisionPush } from "./joinPushes";
import {
  requireApplicant,
  requireMemberBelowOwner,
  requirePossibleOwner,
} from "./managingRules";
import {
  type MembershipKey,
  type MembershipRow,
  makeMembershipRepository,
} from "./membershipRepository";
import { makeRosterRepository } from "./rosterRepository";

/** What administrators do with the memberships of others. */
export function makeManagingUsecase({ database, clock }: Dependencies) {
  async function lockAsAdministrator(
    transaction: Database,
    callerId: string,
    key: MembershipKey,
  ) {
    const access = await makeAccessRepository(transaction).lockAndFind(
      key.activityId,
      callerId,
    );
    const { activity } = requireAdministrator(access);
    requireNotArchived(activity);
    return {
      activity,
      target: await makeRosterRepository(transaction).find(key, clock()),
    };
  }

  return {
    approve: (callerId: string, key: MembershipKey): Promise<MembershipRow> =>
      database.transaction(async (transaction) => {
        const { activity, target } = await lockAsAdministrator(
          transaction,
          callerId,
          key,
        );
        requireApplicant(target);
        await notifyMembers(
          transaction,
          joinDecisionPush(activity, key.userId, "approved"),
        );
        return makeMembershipRepository(transaction).activate({
          ...key,
          role: "member",
          now: clock(),
        });
      }),

    reject: (callerId: string, key: MembershipKey): Promise<MembershipRow> =>
      database.transaction(async (transaction) => {
        const { activity, target } = await lockAsAdministrator(
          transaction,
          callerId,
          key,
        );
        requireApplicant(target);
        await notifyMembers(
          transaction,
          joinDecisionPush(activity, key.userId, "rejected"),
        );
        return makeMembershipRepository(transaction).end(
          key,
          "rejected",
          clock(),
        );
      }),

    changeRole: (
      callerId: string,
      key: MembershipKey,
      { role }: RoleChange,
    ): Promise<MembershipRow> =>
      database.transaction(async (transaction) => {
        const { target } = await lockAsAdministrator(
          transaction,
          callerId,
          key,
        );
        requireMemberBelowOwner(target);
        return makeMembershipRepository(transaction).setRole(key, role);
      }),

    remove: (callerId: string, key: MembershipKey): Promise<MembershipRow> =>
      database.transaction(async (transaction) => {
        const { target } = await lockAsAdministrator(
          transaction,
          callerId,
          key,
        );
        requireMemberBelowOwner(target);
        await makeSubscriptionRepository(transaction).remove(key);
        return makeMembershipRepository(transaction).end(
          key,
          "removed",
          clock(),
        );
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
