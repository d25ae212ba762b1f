import { t } from "@lednacek/i18n";

import type { Dependencies } from "../../dependencies";
import type { Database } from "../../infra/database/database";
import { notFound } from "../../refusal";
import {
  type ActivityRow,
  makeAccessRepository,
} from "../activity/accessRepository";
import {
  requireAdministrator,
  requireNotArchived,
} from "../activity/accessRules";
import type { SessionAddress } from "./sessionPath";
import { makeSessionRepository, type SessionRow } from "./sessionRepository";

export type SessionChange = {
  transaction: Database;
  activity: ActivityRow;
  session: SessionRow;
  now: Date;
};

export function requireSession(session: SessionRow | undefined): SessionRow {
  if (!session) throw notFound(t("session:refusal.notFound"));
  return session;
}

export async function lockAsAdministrator(
  transaction: Database,
  activityId: string,
  userId: string,
): Promise<ActivityRow> {
  const access = await makeAccessRepository(transaction).lockAndFind(
    activityId,
    userId,
  );
  const { activity } = requireAdministrator(access);
  requireNotArchived(activity);
  return activity;
}

/** Runs an administrator's change to one session, in a transaction that holds the activity's lock. */
export function makeChangeSession({ database, clock }: Dependencies) {
  return (
    userId: string,
    { activityId, sessionId }: SessionAddress,
    change: (context: SessionChange) => Promise<void>,
  ): Promise<void> =>
    database.transaction(async (transaction) => {
      const activity = await lockAsAdministrator(
        transaction,
        activityId,
        userId,
      );
      const session = requireSession(
        await makeSessionRepository(transaction).find(sessionId),
      );
      await change({ transaction, activity, session, now: clock() });
    });
}
