import type { ProfileChanges, User } from "@lednacek/types/user";

import type { Dependencies } from "../../dependencies";
import { notFound } from "../../refusal";
import type { Caller } from "../auth/signInUsecase";
import { makeUserRepository } from "./userRepository";
import { toUser } from "./userView";

export function makeAccountUsecase({ database, clock }: Dependencies) {
  const users = makeUserRepository(database);

  async function read(caller: Caller): Promise<User> {
    const user = await users.findById(caller.id);
    if (!user) throw notFound();
    return toUser(user, clock());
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
