import type { DiaryStatus, RecheckResult } from "@lednacek/types/diary";

import type { Dependencies } from "../../dependencies";
import { makeDiaryRepository } from "./diaryRepository";
import { makeImportRepository } from "./importRepository";

const RECENT = { entries: 100, places: 6 };

function accessOf(isOpen: boolean, entryCount: number): DiaryStatus["access"] {
  if (isOpen) return "open";
  return entryCount > 0 ? "readOnly" : "locked";
}

export function makeDiaryUsecase({ database, clock }: Dependencies) {
  const diaries = makeDiaryRepository(database);

  return {
    async status(userId: string): Promise<DiaryStatus> {
      const { isOpen, safetyNoteRead, entryCount, lastUpdatedAt } =
        await diaries.summarize(userId);
      return {
        access: accessOf(isOpen, entryCount),
        safetyNoteRead,
        // A deletion leaves no `updatedAt` behind, but it changes the count.
        revision: `${entryCount}-${lastUpdatedAt?.getTime() ?? 0}`,
      };
    },

    recheck: (userId: string): Promise<RecheckResult> =>
      database.transaction(async (transaction) => {
        const imports = makeImportRepository(transaction);
        return {
          added: await imports.importMissing(userId, clock()),
          removed: await imports.removeUnattended(userId),
        };
      }),

    async recentPlaces(userId: string): Promise<string[]> {
      const names = await diaries.listLatestPlaceNames(userId, RECENT.entries);
      return [...new Set(names)].slice(0, RECENT.places);
    },

    markSafetyNoteRead: diaries.markSafetyNoteRead,
  };
}
