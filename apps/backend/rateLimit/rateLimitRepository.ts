import { rateLimits } from "@lednacek/drizzle/schema/rateLimits";
import { lt, sql } from "drizzle-orm";

import type { Database } from "../infra/database/database";
import { hashToken } from "../secretToken";

export function makeRateLimitRepository(database: Database) {
  return {
    /** Drops what every limit has counted for this subject. */
    async forget(subject: string): Promise<void> {
      await database
        .delete(rateLimits)
        .where(sql`strpos(${rateLimits.key}, ${hashToken(subject)}) > 0`);
    },

    async removeExpired(): Promise<void> {
      await database
        .delete(rateLimits)
        .where(lt(rateLimits.expire, Date.now()));
    },
  };
}
