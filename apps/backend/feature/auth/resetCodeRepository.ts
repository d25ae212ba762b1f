import { resetCodes } from "@lednacek/drizzle/schema/users";
import { and, eq, gt, lte, sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";

export function makeResetCodeRepository(database: Database) {
  return {
    async replace(code: typeof resetCodes.$inferInsert): Promise<void> {
      await database
        .insert(resetCodes)
        .values(code)
        .onConflictDoUpdate({ target: resetCodes.userId, set: code });
    },

    /** Gives the hash to compare with, while the code has time and tries left. */
    async spendTry(userId: string, now: Date): Promise<string | undefined> {
      const [code] = await database
        .update(resetCodes)
        .set({ triesLeft: sql`${resetCodes.triesLeft} - 1` })
        .where(
          and(
            eq(resetCodes.userId, userId),
            gt(resetCodes.triesLeft, 0),
            gt(resetCodes.expiresAt, now),
          ),
        )
        .returning({ codeHash: resetCodes.codeHash });
      return code?.codeHash;
    },

    async remove(userId: string): Promise<void> {
      await database.delete(resetCodes).where(eq(resetCodes.userId, userId));
    },

    async removeExpired(now: Date): Promise<void> {
      await database.delete(resetCodes).where(lte(resetCodes.expiresAt, now));
    },
  };
}
