import type { ProfileChanges, User } from "@lednacek/types/user";

import type { Dependencies } from "../../dependencies";
import { notFound } from "../../refusal";
import type { Caller } from "../auth/signInUsecase";
import { makePushTokenRepository } from "../notification/pushTokenRepository";
import { makeMailedLinkRepository } from "./mailedLinkRepository";
import { makeUserRepository } from "./userRepository";
import { toUser } from "./userView";

export function makeAccountUsecase({ database, clock }: Dependencies) {
  const users = makeUserRepository(database);
  const pushTokens = makePushTokenRepository(database);
  const links = makeMailedLinkRepository(database);

  async function hasGuardianLinkExpired({
    id,
    guardianState,
  }: User): Promise<boolean> {
    if (guardianState !== "waiting") return false;
    return !(await links.hasOpen(id, "approval", clock()));
  }

  async function read(caller: Caller): Promise<User> {
    const row = await users.findById(caller.id);
    if (!row) throw notFound();
    const user = toUser(row, clock());
    return {
      ...user,
      guardianLinkExpired: await hasGuardianLinkExpired(user),
      pushToken: await pushTokens.findRegisteredBy(caller),
    };
  }

  return {
    read,

    async change(caller: Caller, changes: ProfileChanges): Promise<User> {
      if (Object.keys(changes).length > 0)
        await users.update(caller.id, changes);
      return read(caller);
    },
  };
}
