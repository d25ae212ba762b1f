import { needsGuardian } from "@lednacek/domain/age";
import { toPragueDate } from "@lednacek/domain/pragueTime";
import type { GuardianState } from "@lednacek/types/user";

import type { Dependencies } from "../../dependencies";
import type { Database } from "../../infra/database/database";
import {
  type Link,
  type LinkPurpose,
  makeMailedLinkRepository,
} from "../account/mailedLinkRepository";
import { makeUserRepository, type UserRow } from "../account/userRepository";
import { offerWithdrawal } from "./guardianMails";

export type Decision = Exclude<GuardianState, "waiting">;

function changesAfter(
  decision: Decision,
  child: UserRow,
  now: Date,
): Partial<UserRow> {
  const changes: Partial<UserRow> =
    decision === "approved"
      ? { status: "active", guardianApprovedAt: now, guardianFixed: true }
      : {
          status: "pendingGuardian",
          guardianApprovedAt: null,
          guardianRefusal: decision,
        };
  // Only the operator lifts a block.
  return child.status === "blocked"
    ? { ...changes, status: "blocked" }
    : changes;
}

export function makeDecisionUsecase(dependencies: Dependencies) {
  const { database, clock } = dependencies;

  async function findLink(
    source: Database,
    token: string,
    purpose: LinkPurpose,
  ): Promise<Link> {
    const now = clock();
    const link = await makeMailedLinkRepository(source).find(
      token,
      purpose,
      now,
    );
    const hasGrownUp =
      link.state === "open" &&
      !needsGuardian(link.user.birthDate, toPragueDate(now));
    return hasGrownUp ? { state: "expired" } : link;
  }

  return {
    findLink: (token: string, purpose: LinkPurpose) =>
      findLink(database, token, purpose),

    /** Gives the link as it was found. Only an open one has decided anything. */
    decide: (token: string, decision: Decision): Promise<Link> =>
      database.transaction(async (transaction) => {
        const users = makeUserRepository(transaction);
        const purpose = decision === "withdrawn" ? "withdrawal" : "approval";
        const unlocked = await findLink(transaction, token, purpose);
        if (unlocked.state !== "open") return unlocked;

        // Another press or a resend may close the link before the lock is ours.
        await users.lockAndFind(unlocked.user.id);
        const link = await findLink(transaction, token, purpose);
        if (link.state !== "open") return link;

        const child = link.user;
        await makeMailedLinkRepository(transaction).markUsed(token, clock());
        await users.update(child.id, changesAfter(decision, child, clock()));
        if (decision === "approved")
          await offerWithdrawal(transaction, child, dependencies);
        return link;
      }),
  };
}
