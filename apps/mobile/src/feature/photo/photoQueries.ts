import { PHOTO_PART, type StoredPhoto } from "@lednacek/types/photo";
import { useMutation } from "@tanstack/react-query";

import { useApi } from "../../api/useApi";
import type { PickedPhoto } from "../../device/Device";

// A photo on a weak signal needs longer than any other call.
const UPLOAD_TIMEOUT_MS = 60_000;

type UploadRequest = {
  photo: PickedPhoto;
  signal: AbortSignal;
  onProgress: (percent: number) => void;
};

export function useUploadPhoto() {
  const api = useApi();
  return useMutation({
    mutationFn: async ({ photo, signal, onProgress }: UploadRequest) => {
      const reply = await api.postForm<StoredPhoto>(
        "/photos",
        photo.toFormData(PHOTO_PART),
        {
          signal,
          timeout: UPLOAD_TIMEOUT_MS,
          onUploadProgress: ({ progress = 0 }) =>
            onProgress(Math.round(progress * 100)),
        },
      );
      return reply.data;
    },
  });
}
