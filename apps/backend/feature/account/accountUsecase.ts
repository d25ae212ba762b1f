import type { ProfileChanges, User } from "@lednacek/types/user";

import type { Dependencies } from "../../dependencies";
import { notFound } from "../../refusal";
import type { Caller } from "../auth/signInUsecase";
import { makePushTokenRepository } from "../notification/pushTokenRepository";
import { makeUserRepository } from "./userRepository";
import { toUser } from "./userView";

export function makeAccountUsecase({ database, clock }: Dependencies) {
  const users = makeUserRepository(database);
  const pushTokens = makePushTokenRepository(database);

  async function read(caller: Caller): Promise<User> {
    const user = await users.findById(caller.id);
    if (!user) throw notFound();
    const pushToken = await pushTokens.findRegisteredBy(caller);
    return { ...toUser(user, clock()), pushToken };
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
