import { signIns, users } from "@lednacek/drizzle/schema/users";
import { eq, lte, sql } from "drizzle-orm";

import { batchLookups } from "../../infra/database/batchLookups";
import type { Database } from "../../infra/database/database";
import { once } from "../../infra/database/queryTools";

export function makeSignInRepository(database: Database) {
  const findQuery = once(() =>
    database
      .select({
        tokenHash: signIns.tokenHash,
        userId: users.id,
        status: users.status,
        birthDate: users.birthDate,
        lastUsedAt: signIns.lastUsedAt,
      })
      .from(signIns)
      .innerJoin(users, eq(users.id, signIns.userId))
      .where(sql`${signIns.tokenHash} = any(${sql.placeholder("tokenHashes")})`)
      .prepare("find_sign_ins"),
  );

  return {
    find: batchLookups(async (tokenHashes) => {
      const found = await findQuery().execute({ tokenHashes });
      return new Map(found.map((signIn) => [signIn.tokenHash, signIn]));
    }),

    async insert(tokenHash: string, userId: string, now: Date): Promise<void> {
      await database
        .insert(signIns)
        .values({ tokenHash, userId, lastUsedAt: now });
    },

    async markUsed(tokenHash: string, now: Date): Promise<void> {
      await database
        .update(signIns)
        .set({ lastUsedAt: now })
        .where(eq(signIns.tokenHash, tokenHash));
    },

    async removeAllOf(userId: string): Promise<void> {
      await database.delete(signIns).where(eq(signIns.userId, userId));
    },

    async removeUnusedSince(since: Date): Promise<void> {
      await database.delete(signIns).where(lte(signIns.lastUsedAt, since));
    },

    async remove(tokenHash: string): Promise<void> {
      await database.delete(signIns).where(eq(signIns.tokenHash, tokenHash));
    },
  };
}
