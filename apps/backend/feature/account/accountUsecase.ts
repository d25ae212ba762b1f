import type { ProfileChanges, User } from "@lednacek/types/user";

import type { Dependencies } from "../../dependencies";
import { notFound } from "../../refusal";
import { makeUserRepository } from "./userRepository";
import { toUser } from "./userView";

export function makeAccountUsecase({ database, clock }: Dependencies) {
  const users = makeUserRepository(database);

  async function read(userId: string): Promise<User> {
    const user = await users.findById(userId);
    if (!user) throw notFound();
    return toUser(user, clock());
  }

  return {
    read,

    async change(userId: string, changes: ProfileChanges): Promise<User> {
      if (Object.keys(changes).length > 0) await users.update(userId, changes);
      return read(userId);
    },
  };
}
