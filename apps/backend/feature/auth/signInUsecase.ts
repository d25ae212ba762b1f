import { statusOn } from "@lednacek/domain/age";
import type { CalendarDate } from "@lednacek/domain/calendarDate";
import { toPragueDate } from "@lednacek/domain/pragueTime";
import type { UserStatus } from "@lednacek/domain/vocabulary";
import type { SignedIn } from "@lednacek/types/auth";

import type { Dependencies } from "../../dependencies";
import type { Database } from "../../infra/database/database";
import { hashToken, randomToken } from "../../secretToken";
import type { UserRow } from "../account/userRepository";
import { toUser } from "../account/userView";
import { makeSignInRepository } from "./signInRepository";

/** The signed-in user behind a request. */
export type Caller = {
  id: string;
  status: UserStatus;
  birthDate: CalendarDate;
  tokenHash: string;
};

const DAY_MS = 24 * 60 * 60 * 1000;
// A year, and one day more because a use is written down only once a day.
const LIFETIME_MS = 366 * DAY_MS;

export async function beginSignIn(
  database: Database,
  user: UserRow,
  now: Date,
): Promise<SignedIn> {
  const token = randomToken();
  await makeSignInRepository(database).insert(hashToken(token), user.id, now);
  return { token, user: toUser(user, now) };
}

export function makeSignInUsecase({ database, clock }: Dependencies) {
  const signIns = makeSignInRepository(database);

  return {
    async identify(token: string): Promise<Caller | undefined> {
      const tokenHash = hashToken(token);
      const signIn = await signIns.find(tokenHash);
      if (!signIn) return undefined;

      const now = clock();
      const unusedMs = now.getTime() - signIn.lastUsedAt.getTime();
      if (unusedMs >= LIFETIME_MS) return undefined;
      if (unusedMs >= DAY_MS) await signIns.markUsed(tokenHash, now);

      const status = statusOn(signIn, toPragueDate(now));
      return {
        id: signIn.userId,
        birthDate: signIn.birthDate,
        status,
        tokenHash,
      };
    },

    end: (caller: Caller): Promise<void> => signIns.remove(caller.tokenHash),

    removeExpired: (): Promise<void> =>
      signIns.removeUnusedSince(new Date(clock().getTime() - LIFETIME_MS)),
  };
}
