import { INDEPENDENT_AGE, latestBirthDateForAge } from "@lednacek/domain/age";
import { toPragueDate } from "@lednacek/domain/pragueTime";
import { users } from "@lednacek/drizzle/schema/users";
import { eq, type SQL, sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";

export type UserRow = typeof users.$inferSelect;

/** Users whom others may see and whom we may notify: `statusOn` is "active" for them. */
export function isActiveUser(now: Date): SQL {
  const bornBy = latestBirthDateForAge(INDEPENDENT_AGE, toPragueDate(now));
  return sql`(${users.status} = 'active'
    or (${users.status} = 'pendingGuardian' and ${users.birthDate} <= ${bornBy}))`;
}

export function makeUserRepository(database: Database) {
  return {
    async findById(id: string): Promise<UserRow | undefined> {
      const [user] = await database
        .select()
        .from(users)
        .where(eq(users.id, id));
      return user;
    },

    async findByEmail(email: string): Promise<UserRow | undefined> {
      const [user] = await database
        .select()
        .from(users)
        .where(eq(users.email, email));
      return user;
    },

    async insertUnlessTaken(
      values: typeof users.$inferInsert,
    ): Promise<UserRow | undefined> {
      const [user] = await database
        .insert(users)
        .values(values)
        .onConflictDoNothing()
        .returning();
      return user;
    },
  };
}
