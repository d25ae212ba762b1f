import { useState } from "react";

import { problemOf } from "../../api/apiProblem";
import type { PickedPhoto } from "../../device/Device";
import { useUploadPhoto } from "./photoQueries";

/** A picked photo that the server does not have yet. */
export type Upload = {
  photo: PickedPhoto;
  cancellation: AbortController;
  percent: number;
  hasFailed: boolean;
};

type UploadOutcomes = {
  onStored: (photoId: string) => void;
  onRefused: (message: string) => void;
};

/** An upload stays in the list until it is stored, refused or dropped, so a failed one can be sent again. */
export function useUploads({ onStored, onRefused }: UploadOutcomes) {
  const uploadPhoto = useUploadPhoto();
  const [list, setList] = useState<Upload[]>([]);

  function update({ photo }: Upload, change: Partial<Upload>): void {
    setList((all) =>
      all.map((each) => (each.photo === photo ? { ...each, ...change } : each)),
    );
  }

  function drop({ photo, cancellation }: Upload): void {
    cancellation.abort();
    setList((all) => all.filter((each) => each.photo !== photo));
  }

  async function send(upload: Upload): Promise<void> {
    update(upload, { percent: 0, hasFailed: false });
    try {
      const { id } = await uploadPhoto.mutateAsync({
        photo: upload.photo,
        signal: upload.cancellation.signal,
        onProgress: (percent) => update(upload, { percent }),
      });
      onStored(id);
    } catch (error) {
      const problem = problemOf(error);
      const isRefused = problem.kind === "refused" && problem.status < 500;
      if (!isRefused) return update(upload, { hasFailed: true });
      onRefused(problem.message);
    }
    drop(upload);
  }

  async function sendInOrder(photos: PickedPhoto[]): Promise<void> {
    const added = photos.map((photo) => ({
      photo,
      cancellation: new AbortController(),
      percent: 0,
      hasFailed: false,
    }));
    setList((all) => [...all, ...added]);
    for (const upload of added) await send(upload);
  }

  return { list, sendInOrder, send, drop };
}
