import { MAX_ENTRY_PHOTOS } from "@lednacek/types/diary";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDevice } from "../../device/DeviceContext";
import { useUploads } from "./useUploads";

export type PhotoPickerState = ReturnType<typeof usePhotoPicker>;

/** Uploads each photo as soon as it is picked, so that a refused one costs nothing else. */
export function usePhotoPicker(
  photoIds: string[],
  changeIds: (change: (ids: string[]) => string[]) => void,
) {
  const { t } = useTranslation("photo");
  const { photos } = useDevice();
  const [refusal, setRefusal] = useState<string>();
  const uploads = useUploads({
    onStored: (photoId) => changeIds((ids) => [...ids, photoId]),
    onRefused: setRefusal,
  });
  const freePlaces = MAX_ENTRY_PHOTOS - photoIds.length - uploads.list.length;

  // It lasts for seconds after the picker has closed, while the phone fetches and shrinks the photos.
  const picking = useMutation({
    mutationFn: () => photos.pick(freePlaces),
    onSuccess(files) {
      setRefusal(files.includes("unreadable") ? t("unreadable") : undefined);
      uploads.sendInOrder(files.filter((file) => file !== "unreadable"));
    },
    onError: () => setRefusal(t("pickFailed")),
  });

  const isSending = uploads.list.some((upload) => !upload.hasFailed);
  const hasFailed = uploads.list.some((upload) => upload.hasFailed);

  return {
    photoIds,
    uploads,
    picking,
    hasRoom: freePlaces > 0,
    isBusy: picking.isPending || isSending,
    problem: hasFailed ? t("uploadFailed") : refusal,
    remove: (photoId: string) =>
      changeIds((ids) => ids.filter((id) => id !== photoId)),
  };
}
