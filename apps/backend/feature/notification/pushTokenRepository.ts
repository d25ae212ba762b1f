import { activities } from "@lednacek/drizzle/schema/activities";
import { memberships } from "@lednacek/drizzle/schema/memberships";
import { pushTokens } from "@lednacek/drizzle/schema/pushTokens";
import { users } from "@lednacek/drizzle/schema/users";
import { and, eq, inArray, ne, not, type SQL, sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { once } from "../../infra/database/queryTools";
import type { PushToken } from "../../infra/push/pushSender";
import { isActiveUser } from "../account/userRepository";
import type { Caller } from "../auth/signInUsecase";
import type { Push } from "./push";

const isMember = eq(memberships.state, "active");

/** Who gets each kind of push, their toggle included. */
const AUDIENCES: Record<Push["kind"], SQL | undefined> = {
  notice: and(isMember, users.notifyNotices),
  reminder: and(isMember, users.notifyReminders),
  sessionChange: and(isMember, users.notifySessionChanges),
  joinRequest: and(
    isMember,
    ne(memberships.role, "member"),
    users.notifyJoinRequests,
  ),
  joinDecision: and(
    inArray(memberships.state, ["active", "rejected"]),
    users.notifyJoinDecisions,
  ),
};

export function makePushTokenRepository(database: Database) {
  const registeredQuery = once(() =>
    database
      .select({ token: pushTokens.token })
      .from(pushTokens)
      .where(eq(pushTokens.signInHash, sql.placeholder("tokenHash")))
      .prepare("find_push_token"),
  );

  return {
    async findRegisteredBy({ tokenHash }: Caller): Promise<string | null> {
      const [registered] = await registeredQuery().execute({ tokenHash });
      return registered?.token ?? null;
    },

    /** The token leaves whoever had it, and replaces the one that this sign-in had before. */
    async register(
      caller: Caller,
      { token, platform }: PushToken,
    ): Promise<void> {
      const holder = {
        platform,
        userId: caller.id,
        signInHash: caller.tokenHash,
      };
      await database
        .delete(pushTokens)
        .where(
          and(
            eq(pushTokens.signInHash, caller.tokenHash),
            ne(pushTokens.token, token),
          ),
        );
      await database
        .insert(pushTokens)
        .values({ token, ...holder })
        .onConflictDoUpdate({ target: pushTokens.token, set: holder });
    },

    listFor(push: Push, now: Date): Promise<PushToken[]> {
      return database
        .select({ token: pushTokens.token, platform: pushTokens.platform })
        .from(memberships)
        .innerJoin(activities, eq(activities.id, memberships.activityId))
        .innerJoin(users, eq(users.id, memberships.userId))
        .innerJoin(pushTokens, eq(pushTokens.userId, users.id))
        .where(
          and(
            eq(activities.id, push.activityId),
            not(activities.archived),
            not(activities.hidden),
            isActiveUser(now),
            AUDIENCES[push.kind],
            push.exceptUserId ? ne(users.id, push.exceptUserId) : undefined,
            push.onlyUserId ? eq(users.id, push.onlyUserId) : undefined,
          ),
        );
    },

    async remove(tokens: string[]): Promise<void> {
      await database
        .delete(pushTokens)
        .where(inArray(pushTokens.token, tokens));
    },
  };
}
