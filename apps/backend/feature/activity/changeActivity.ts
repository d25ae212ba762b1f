import type { Dependencies } from "../../dependencies";
import type { Database } from "../../infra/database/database";
import { type Access, makeAccessRepository } from "./accessRepository";
import {
  type MemberAccess,
  requireAdministrator,
  requireNotArchived,
} from "./accessRules";

type LockedActivity = {
  transaction: Database;
  access: Access | undefined;
  now: Date;
};

export type ManagedActivity = MemberAccess & {
  transaction: Database;
  now: Date;
};

/** Runs a change in a transaction that holds the activity's lock, so that changes take turns. */
export function makeChangeActivity({ database, clock }: Dependencies) {
  return <Result>(
    userId: string,
    activityId: string,
    change: (locked: LockedActivity) => Promise<Result>,
  ): Promise<Result> =>
    database.transaction(async (transaction) => {
      const access = await makeAccessRepository(transaction).lockAndFind(
        activityId,
        userId,
      );
      return change({ transaction, access, now: clock() });
    });
}

/** The same for a change that only administrators make, and only outside the archive. */
export function makeManageActivity(dependencies: Dependencies) {
  const changeActivity = makeChangeActivity(dependencies);

  return <Result>(
    userId: string,
    activityId: string,
    change: (managed: ManagedActivity) => Promise<Result>,
  ): Promise<Result> =>
    changeActivity(userId, activityId, ({ transaction, access, now }) => {
      const { activity, role } = requireAdministrator(access);
      requireNotArchived(activity);
      return change({ transaction, activity, role, now });
    });
}
