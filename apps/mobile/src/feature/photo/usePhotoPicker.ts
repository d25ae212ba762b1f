import { MAX_ENTRY_PHOTOS } from "@lednacek/types/diary";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { problemOf } from "../../api/apiProblem";
import type { PickedPhoto } from "../../device/Device";
import { useDevice } from "../../device/DeviceContext";
import { useUploadPhoto } from "./photoQueries";

/** A picked photo that the server does not have yet. */
export type Upload = {
  photo: PickedPhoto;
  percent: number;
  hasFailed: boolean;
};

export type PhotoPickerState = ReturnType<typeof usePhotoPicker>;

/** Uploads each photo as soon as it is picked, so that a refused one costs nothing else. */
export function usePhotoPicker(
  photoIds: string[],
  changeIds: (change: (ids: string[]) => string[]) => void,
) {
  const { t } = useTranslation("photo");
  const device = useDevice();
  const uploadPhoto = useUploadPhoto();
  const [uploads, setUploads] = useState<Upload[]>([]);
  const [refusal, setRefusal] = useState<string>();
  const freePlaces = MAX_ENTRY_PHOTOS - photoIds.length - uploads.length;

  function update(photo: PickedPhoto, change: Partial<Upload>): void {
    setUploads((all) =>
      all.map((upload) =>
        upload.photo === photo ? { ...upload, ...change } : upload,
      ),
    );
  }

  function drop(photo: PickedPhoto): void {
    setUploads((all) => all.filter((upload) => upload.photo !== photo));
  }

  async function send(photo: PickedPhoto): Promise<void> {
    update(photo, { percent: 0, hasFailed: false });
    try {
      const { id } = await uploadPhoto.mutateAsync({
        photo,
        onProgress: (percent) => update(photo, { percent }),
      });
      changeIds((ids) => [...ids, id]);
      drop(photo);
    } catch (error) {
      const problem = problemOf(error);
      const isRefused = problem.kind === "refused" && problem.status < 500;
      if (!isRefused) return update(photo, { hasFailed: true });
      setRefusal(problem.message);
      drop(photo);
    }
  }

  async function sendInOrder(photos: PickedPhoto[]): Promise<void> {
    for (const photo of photos) await send(photo);
  }

  async function pick(): Promise<void> {
    setRefusal(undefined);
    const picked = await device.photos.pick(freePlaces).catch(() => {
      setRefusal(t("unreadable"));
      return [];
    });
    const waiting = picked.map((photo) => ({
      photo,
      percent: 0,
      hasFailed: false,
    }));
    setUploads((all) => [...all, ...waiting]);
    sendInOrder(picked);
  }

  return {
    photoIds,
    uploads,
    hasRoom: freePlaces > 0,
    isUploading: uploads.some((upload) => !upload.hasFailed),
    problem: uploads.some((upload) => upload.hasFailed)
      ? t("uploadFailed")
      : refusal,
    pick,
    send,
    drop,
    remove: (photoId: string) =>
      changeIds((ids) => ids.filter((id) => id !== photoId)),
  };
}
