import { activities } from "@lednacek/drizzle/schema/activities";
import {
  diaryEntries,
  safetyNoteReaders,
} from "@lednacek/drizzle/schema/diary";
import { memberships } from "@lednacek/drizzle/schema/memberships";
import {
  count,
  desc,
  eq,
  max,
  type Placeholder,
  type SQL,
  sql,
} from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { once, onlyRow } from "../../infra/database/queryTools";

export function hasOpenDiary(userId: Placeholder): SQL<boolean> {
  return sql`exists (
    select from ${memberships} join ${activities} on ${eq(activities.id, memberships.activityId)}
    where ${memberships.userId} = ${userId}
      and ${memberships.state} = 'active'
      and ${activities.kind} = 'coldWater')`;
}

export function makeDiaryRepository(database: Database) {
  const summaryQuery = once(() => {
    const userId = sql.placeholder("userId");
    return database
      .select({
        isOpen: sql<boolean>`${hasOpenDiary(userId)}`,
        safetyNoteRead: sql<boolean>`exists (
          select from ${safetyNoteReaders} where ${eq(safetyNoteReaders.userId, userId)})`,
        entryCount: count(),
        lastUpdatedAt: max(diaryEntries.updatedAt),
      })
      .from(diaryEntries)
      .where(eq(diaryEntries.userId, userId))
      .prepare("summarize_diary");
  });

  return {
    summarize: async (userId: string) =>
      onlyRow(await summaryQuery().execute({ userId })),

    async listLatestPlaceNames(
      userId: string,
      entryCount: number,
    ): Promise<string[]> {
      const entries = await database
        .select({ placeName: diaryEntries.placeName })
        .from(diaryEntries)
        .where(eq(diaryEntries.userId, userId))
        .orderBy(desc(diaryEntries.at))
        .limit(entryCount);
      return entries.flatMap((entry) => entry.placeName ?? []);
    },

    async markSafetyNoteRead(userId: string): Promise<void> {
      await database
        .insert(safetyNoteReaders)
        .values({ userId })
        .onConflictDoNothing();
    },
  };
}
