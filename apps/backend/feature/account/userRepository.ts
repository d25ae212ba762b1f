import { INDEPENDENT_AGE, latestBirthDateForAge } from "@lednacek/domain/age";
import type { CalendarDate } from "@lednacek/domain/calendarDate";
import { toPragueDate } from "@lednacek/domain/pragueTime";
import { users } from "@lednacek/drizzle/schema/users";
import {
  eq,
  type Placeholder,
  type SQL,
  type SQLWrapper,
  sql,
} from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { once } from "../../infra/database/queryTools";

export type UserRow = typeof users.$inferSelect;

/** Whoever was born by this date needs no guardian. */
export function independentIfBornBy(now: Date): CalendarDate {
  return latestBirthDateForAge(INDEPENDENT_AGE, toPragueDate(now));
}

/**
 * Users whom others may see and whom we may notify: `statusOn` is "active" for them.
 * A prepared statement passes a placeholder, and fills it with `independentIfBornBy(now)`.
 */
export function isActiveUser(now: Date | Placeholder): SQL {
  const bornBy = now instanceof Date ? independentIfBornBy(now) : now;
  return sql`(${users.status} = 'active'
    or (${users.status} = 'pendingGuardian' and ${users.birthDate} <= ${bornBy}))`;
}

/** For counting people: it reads the few who are not active, where a join reads everybody. */
export function isActiveUserId(
  userId: SQLWrapper,
  now: Date | Placeholder,
): SQL {
  return sql`${userId} not in (select id from ${users} where not ${isActiveUser(now)})`;
}

export function makeUserRepository(database: Database) {
  async function findWhere(condition: SQL): Promise<UserRow | undefined> {
    const [user] = await database.select().from(users).where(condition);
    return user;
  }

  async function lockWhere(condition: SQL): Promise<UserRow | undefined> {
    const [user] = await database
      .select()
      .from(users)
      .where(condition)
      .for("update");
    return user;
  }

  const findByIdQuery = once(() =>
    database
      .select()
      .from(users)
      .where(eq(users.id, sql.placeholder("id")))
      .prepare("find_user"),
  );

  return {
    async findById(id: string): Promise<UserRow | undefined> {
      const [user] = await findByIdQuery().execute({ id });
      return user;
    },

    findByEmail: (email: string) => findWhere(eq(users.email, email)),
    findByGoogleSubject: (subject: string) =>
      findWhere(eq(users.googleSubject, subject)),

    /** Changes to one account take turns: call this first in each transaction that makes one. */
    lockAndFind: (id: string) => lockWhere(eq(users.id, id)),
    lockAndFindByEmail: (email: string) => lockWhere(eq(users.email, email)),

    /** A weaker lock, which holds up none of the user's check-ins. False once the account is gone. */
    async lock(id: string): Promise<boolean> {
      const locked = await database
        .select({ id: users.id })
        .from(users)
        .where(eq(users.id, id))
        .for("no key update");
      return locked.length > 0;
    },

    async update(id: string, changes: Partial<UserRow>): Promise<void> {
      await database.update(users).set(changes).where(eq(users.id, id));
    },

    async remove(id: string): Promise<void> {
      await database.delete(users).where(eq(users.id, id));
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
