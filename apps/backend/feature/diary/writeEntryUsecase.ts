import { randomUUID } from "node:crypto";

import { t } from "@lednacek/i18n";
import type { DiaryEntry, EntryFields, NewEntry } from "@lednacek/types/diary";

import type { Dependencies } from "../../dependencies";
import { notFound } from "../../refusal";
import { makeUserRepository } from "../account/userRepository";
import { claimPhotos, discardPhotos } from "../photo/photoLifecycle";
import {
  type EntryValues,
  makeEntryRepository,
  type SavedRow,
} from "./entryRepository";
import { readEntryTime } from "./entryTime";
import { toEntry } from "./entryView";
import { makeImportRepository } from "./importRepository";
import { requireOpenDiary } from "./requireOpenDiary";

export function makeWriteEntryUsecase({ database, clock }: Dependencies) {
  const entries = makeEntryRepository(database);

  /** A write checks its own permissions, so the reason is looked up only after it fails. */
  async function refuse(userId: string): Promise<never> {
    await requireOpenDiary(database, userId);
    throw notFound(t("diary:refusal.notFound"));
  }

  async function save(
    write: (values: EntryValues) => Promise<SavedRow | undefined>,
    entry: EntryFields & { id: string; userId: string },
  ): Promise<DiaryEntry> {
    const now = clock();
    const at = readEntryTime(entry.at, now);
    await claimPhotos(database, entry, now);

    const saved = await write({ ...entry, at, updatedAt: now });
    if (!saved) return refuse(entry.userId);

    const removedPhotoIds = (saved.earlierPhotoIds ?? []).filter(
      (id) => !saved.photoIds.includes(id),
    );
    await discardPhotos(database, removedPhotoIds);
    return toEntry(saved);
  }

  return {
    create: (userId: string, entry: NewEntry): Promise<DiaryEntry> =>
      save(entries.upsert, { ...entry, id: entry.id ?? randomUUID(), userId }),

    update: (
      userId: string,
      id: string,
      fields: EntryFields,
    ): Promise<DiaryEntry> => save(entries.update, { ...fields, id, userId }),

    async remove(userId: string, id: string): Promise<void> {
      const wasRemoved = await database.transaction(async (transaction) => {
        // The user first, as in deleting the account, or each could wait for the other.
        await makeUserRepository(transaction).lock(userId);
        const entry = await makeEntryRepository(transaction).remove(userId, id);
        if (!entry) return false;
        if (entry.sessionId)
          await makeImportRepository(transaction).rememberDeleted(
            userId,
            entry.sessionId,
          );
        await discardPhotos(transaction, entry.photoIds);
        return true;
      });
      if (!wasRemoved) await refuse(userId);
    },
  };
}
