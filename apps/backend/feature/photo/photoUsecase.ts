import { randomUUID } from "node:crypto";

import { t } from "@lednacek/i18n";
import { formatNumber } from "@lednacek/i18n/formatNumber";
import type { StoredPhoto } from "@lednacek/types/photo";

import type { Dependencies } from "../../dependencies";
import { makeRateLimit } from "../../rateLimit/rateLimit";
import { notFound, notPossible } from "../../refusal";
import { makeUserRepository } from "../account/userRepository";
import { requireOpenDiary } from "../diary/requireOpenDiary";
import { makePhotoEncoder } from "./photoEncoder";
import { removeStrayFilesJob } from "./photoJobs";
import { makePhotoRepository, type PhotoRow } from "./photoRepository";

const MAX_PHOTOS_PER_USER = 2000;
// Far longer than storing one file can take.
const STRAY_AFTER_SECONDS = 15 * 60;

export function makePhotoUsecase({
  database,
  clock,
  photoStorage,
}: Dependencies) {
  const encode = makePhotoEncoder();
  const uploadLimit = makeRateLimit(database, {
    name: "photoUpload",
    times: 200,
    perMinutes: 60,
  });

  function record(photo: PhotoRow): Promise<void> {
    return database.transaction(async (transaction) => {
      const photos = makePhotoRepository(transaction);
      // One user's uploads and the deletion of their account take turns.
      if (!(await makeUserRepository(transaction).lock(photo.userId)))
        throw notFound();
      if ((await photos.countOf(photo.userId)) >= MAX_PHOTOS_PER_USER)
        throw notPossible(
          "tooManyPhotos",
          t("photo:refusal.tooMany", {
            max: formatNumber(MAX_PHOTOS_PER_USER),
          }),
        );
      await photos.insert(photo);
    });
  }

  return {
    async upload(userId: string, file: Blob): Promise<StoredPhoto> {
      await requireOpenDiary(database, userId);
      await uploadLimit.spend(userId);
      const { bytes, ...size } = await encode(file);
      const id = randomUUID();
      const storagePath = `${id.slice(0, 2)}/${id}.jpg`;

      // Queued first: if a crash, a limit or a deleted account stops the rest, the file still goes.
      await removeStrayFilesJob.enqueue(
        database,
        { paths: [storagePath] },
        { delaySeconds: STRAY_AFTER_SECONDS },
      );
      await photoStorage.write(storagePath, bytes);
      await record({ id, userId, storagePath, ...size, lastUsedAt: clock() });
      return { id, ...size };
    },

    async read(userId: string, id: string): Promise<Uint8Array<ArrayBuffer>> {
      const path = await makePhotoRepository(database).findPath(userId, id);
      const bytes = path && (await photoStorage.read(path));
      if (!bytes) throw notFound(t("photo:refusal.notFound"));
      return bytes;
    },
  };
}
