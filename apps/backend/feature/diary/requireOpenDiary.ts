import { t } from "@lednacek/i18n";

import type { Database } from "../../infra/database/database";
import { forbidden } from "../../refusal";
import { makeDiaryRepository } from "./diaryRepository";

export async function requireOpenDiary(
  database: Database,
  userId: string,
): Promise<void> {
  const { isOpen } = await makeDiaryRepository(database).summarize(userId);
  if (!isOpen) throw forbidden("diaryLocked", t("diary:refusal.locked"));
}
