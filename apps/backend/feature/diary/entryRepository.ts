import type { EntryType } from "@lednacek/domain/vocabulary";
import { diaryEntries } from "@lednacek/drizzle/schema/diary";
import { type EntryFields, entryFieldsSchema } from "@lednacek/types/diary";
import {
  and,
  desc,
  eq,
  getTableColumns,
  gte,
  type SQL,
  sql,
} from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { once } from "../../infra/database/queryTools";
import { wholeRow } from "../../infra/database/wholeRow";
import { hasOpenDiary } from "./diaryRepository";

export type EntryRow = typeof diaryEntries.$inferSelect;

export type EntryValues = Pick<
  EntryRow,
  keyof EntryFields | "id" | "userId" | "updatedAt"
>;

/** `earlierPhotoIds` is null for a new entry. */
export type SavedRow = EntryRow & { earlierPhotoIds: string[] | null };

type PageQuery = {
  userId: string;
  type: EntryType | null;
  start: Date;
  before: Pick<EntryRow, "at" | "id">;
  limit: number;
};

const { placeholder } = sql;
const FIELD_NAMES = entryFieldsSchema.keyof().options;

const isOwn = eq(diaryEntries.userId, placeholder("userId"));
const isOwnEntry = and(eq(diaryEntries.id, placeholder("id")), isOwn);
const isDiaryOpen = hasOpenDiary(placeholder("userId"));

const writtenFields = Object.fromEntries(
  [...FIELD_NAMES, "updatedAt"].map((name) => [
    name,
    sql`${placeholder(name)}`,
  ]),
);

const edit = {
  ...writtenFields,
  // A draft that is saved with no change stays a draft.
  userEdited: sql`${diaryEntries.userEdited}
    or ${FIELD_NAMES.map((name) => diaryEntries[name])}
    is distinct from ${FIELD_NAMES.map((name) => placeholder(name))}`,
};

const savedRow = {
  ...getTableColumns(diaryEntries),
  // A subquery sees the table as it was before the statement.
  earlierPhotoIds: sql<string[] | null>`(
    select earlier.photo_ids from ${diaryEntries} earlier where earlier.id = ${placeholder("id")})`,
};

export function makeEntryRepository(database: Database) {
  const selectPage = (ofType?: SQL) =>
    database
      .select()
      .from(diaryEntries)
      .where(
        and(
          isOwn,
          ofType,
          gte(diaryEntries.at, placeholder("start")),
          sql`(${diaryEntries.at}, ${diaryEntries.id}) < (${placeholder("at")}, ${placeholder("id")})`,
        ),
      )
      .orderBy(desc(diaryEntries.at), desc(diaryEntries.id))
      .limit(placeholder("limit"));
  const pageQuery = once(() => selectPage().prepare("list_entries"));
  const pageOfTypeQuery = once(() =>
    selectPage(eq(diaryEntries.type, placeholder("type"))).prepare(
      "list_entries_of_type",
    ),
  );

  const upsertQuery = once(() => {
    const row = wholeRow(diaryEntries, {
      ...writtenFields,
      id: placeholder("id"),
      userId: placeholder("userId"),
      source: sql`'manual'`,
      userEdited: sql`true`,
    });
    return database
      .insert(diaryEntries)
      .select(sql`select ${row} where ${isDiaryOpen}`)
      .onConflictDoUpdate({
        target: diaryEntries.id,
        set: edit,
        setWhere: isOwn,
      })
      .returning(savedRow)
      .prepare("upsert_entry");
  });

  const updateQuery = once(() =>
    database
      .update(diaryEntries)
      .set(edit)
      .where(and(isOwnEntry, isDiaryOpen))
      .returning(savedRow)
      .prepare("update_entry"),
  );

  const findQuery = once(() =>
    database
      .select()
      .from(diaryEntries)
      .where(isOwnEntry)
      .prepare("find_entry"),
  );

  // Each write gives nothing when the diary is locked or the entry is not the user's.
  return {
    listPage({ before, ...filter }: PageQuery): Promise<EntryRow[]> {
      const query = filter.type ? pageOfTypeQuery() : pageQuery();
      return query.execute({ ...filter, ...before });
    },

    async find(userId: string, id: string): Promise<EntryRow | undefined> {
      const [entry] = await findQuery().execute({ userId, id });
      return entry;
    },

    async upsert(values: EntryValues): Promise<SavedRow | undefined> {
      const [entry] = await upsertQuery().execute(values);
      return entry;
    },

    async update(values: EntryValues): Promise<SavedRow | undefined> {
      const [entry] = await updateQuery().execute(values);
      return entry;
    },

    async remove(userId: string, id: string): Promise<EntryRow | undefined> {
      const [entry] = await database
        .delete(diaryEntries)
        .where(and(isOwnEntry, isDiaryOpen))
        .returning()
        .execute({ userId, id });
      return entry;
    },
  };
}
