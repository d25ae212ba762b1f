import { t } from "@lednacek/i18n";

import type { Dependencies } from "../../dependencies";
import { notFound } from "../../refusal";
import {
  type ManagedActivity,
  makeManageActivity,
} from "../activity/changeActivity";
import type { SessionAddress } from "./sessionPath";
import { makeSessionRepository, type SessionRow } from "./sessionRepository";

export type SessionChange = ManagedActivity & { session: SessionRow };

export function requireSession(session: SessionRow | undefined): SessionRow {
  if (!session) throw notFound(t("session:refusal.notFound"));
  return session;
}

/** Runs an administrator's change to one session, under the activity's lock. */
export function makeChangeSession(dependencies: Dependencies) {
  const manageActivity = makeManageActivity(dependencies);

  return (
    userId: string,
    { activityId, sessionId }: SessionAddress,
    change: (context: SessionChange) => Promise<void>,
  ): Promise<void> =>
    manageActivity(userId, activityId, async (managed) => {
      const sessions = makeSessionRepository(managed.transaction);
      const session = requireSession(await sessions.find(sessionId));
      await change({ ...managed, session });
    });
}
