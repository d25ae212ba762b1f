import { diaryEntries } from "@lednacek/drizzle/schema/diary";
import { photos } from "@lednacek/drizzle/schema/photos";
import { and, eq, inArray, lt, type SQL, sql } from "drizzle-orm";

import type { Database } from "../../infra/database/database";

export type PhotoRow = typeof photos.$inferSelect;

// The first condition lets PostgreSQL use the index of the entries that have photos.
const isInNoEntry = sql`not exists (
  select from ${diaryEntries}
  where ${diaryEntries.photoIds} <> '{}' and ${diaryEntries.photoIds} @> array[${photos.id}])`;

export function makePhotoRepository(database: Database) {
  async function pathsWhere(condition: SQL | undefined): Promise<string[]> {
    const rows = await database
      .select({ path: photos.storagePath })
      .from(photos)
      .where(condition);
    return rows.map((row) => row.path);
  }

  /** Gives the paths of the files that are left to remove. */
  async function removeWhere(condition: SQL | undefined): Promise<string[]> {
    const rows = await database
      .delete(photos)
      .where(condition)
      .returning({ path: photos.storagePath });
    return rows.map((row) => row.path);
  }

  return {
    countOf: async (userId: string): Promise<number> =>
      database.$count(photos, eq(photos.userId, userId)),

    async insert(photo: PhotoRow): Promise<void> {
      await database.insert(photos).values(photo);
    },

    async findPath(userId: string, id: string): Promise<string | undefined> {
      const [path] = await pathsWhere(
        and(eq(photos.id, id), eq(photos.userId, userId)),
      );
      return path;
    },

    knownPaths: (paths: string[]) =>
      pathsWhere(inArray(photos.storagePath, paths)),

    /** Gives how many of them are the user's. */
    async markUsed(userId: string, ids: string[], now: Date): Promise<number> {
      const marked = await database
        .update(photos)
        .set({ lastUsedAt: now })
        .where(and(inArray(photos.id, ids), eq(photos.userId, userId)))
        .returning({ id: photos.id });
      return marked.length;
    },

    removeUnused: (ids: string[]) =>
      removeWhere(and(inArray(photos.id, ids), isInNoEntry)),
    removeUnusedSince: (since: Date) =>
      removeWhere(and(lt(photos.lastUsedAt, since), isInNoEntry)),
    removeAllOf: (userId: string) => removeWhere(eq(photos.userId, userId)),
  };
}
