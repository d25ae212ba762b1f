import type { Dependencies } from "@lednacek/backend/dependencies";
import { makeDeletionUsecase } from "@lednacek/backend/feature/account/deletionUsecase";
import { makeUserRepository } from "@lednacek/backend/feature/account/userRepository";
import type { Database } from "@lednacek/backend/infra/database/database";
import { users } from "@lednacek/drizzle/schema/users";
import { inArray } from "drizzle-orm";

import { SEED_EMAILS } from "./people";

async function wasStoppedHalfway(database: Database): Promise<boolean> {
  const { rows } = await database.execute(
    "select from pg_tables where tablename = 'unfinished_seed'",
  );
  return rows.length > 0;
}

async function hasSeededAccount(database: Database): Promise<boolean> {
  return (await database.$count(users, inArray(users.email, SEED_EMAILS))) > 0;
}

async function deleteSeededAccounts(dependencies: Dependencies): Promise<void> {
  const accounts = makeUserRepository(dependencies.database);
  const deletion = makeDeletionUsecase(dependencies);
  for (const email of SEED_EMAILS) {
    const account = await accounts.findByEmail(email);
    if (account) await deletion.deleteAccount(account.id);
  }
}

/**
 * An empty table marks the seed as unfinished. The API does not listen until that table is gone,
 * so clearing half of a seed away takes nothing of a developer's with it.
 */
export async function seedOnce(
  dependencies: Dependencies,
  write: () => Promise<void>,
): Promise<void> {
  const { database } = dependencies;
  if (await wasStoppedHalfway(database))
    await deleteSeededAccounts(dependencies);
  if (await hasSeededAccount(database)) return;

  await database.execute("create table if not exists unfinished_seed ()");
  await write();
  await database.execute("drop table unfinished_seed");
}
