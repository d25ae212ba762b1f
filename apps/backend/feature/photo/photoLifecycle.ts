import { t } from "@lednacek/i18n";

import type { Database } from "../../infra/database/database";
import { invalid } from "../../refusal";
import { queueFileRemoval } from "./photoJobs";
import { makePhotoRepository } from "./photoRepository";

/** Before an entry is saved: its photos must be the user's, and must not be taken for abandoned. */
export async function claimPhotos(
  database: Database,
  { userId, photoIds }: { userId: string; photoIds: string[] },
  now: Date,
): Promise<void> {
  if (photoIds.length === 0) return;
  const ownCount = await makePhotoRepository(database).markUsed(
    userId,
    photoIds,
    now,
  );
  if (ownCount < photoIds.length)
    throw invalid({ photoIds: t("photo:refusal.goneFromEntry") });
}

/** After photos left an entry. One that another entry shows stays. */
export async function discardPhotos(
  database: Database,
  photoIds: string[],
): Promise<void> {
  if (photoIds.length === 0) return;
  await database.transaction(async (transaction) => {
    const paths = await makePhotoRepository(transaction).removeUnused(photoIds);
    await queueFileRemoval(transaction, paths);
  });
}

/** Call it in the transaction that deletes the account, with the user's row locked and still there. */
export async function discardPhotosOfUser(
  transaction: Database,
  userId: string,
): Promise<void> {
  const photos = makePhotoRepository(transaction);
  await queueFileRemoval(transaction, await photos.removeAllOf(userId));
}
