import { t } from "@lednacek/i18n";
import { useState } from "react";

import { useImageSource } from "../../api/useImageSource";
import { showToast } from "../../components/toast";
import { useDevice } from "../../device/DeviceContext";

type PhotoSource = { uri: string; headers?: Record<string, string> };

export type BackdropPhoto = ReturnType<typeof useBackdropPhoto>;

/** A photo of the diary, or one from the phone, which is never uploaded. */
export function useBackdropPhoto(photoIds: string[], startsOn: boolean) {
  const { photos } = useDevice();
  const sourceOf = useImageSource();
  const [choices, setChoices] = useState<PhotoSource[]>(() =>
    photoIds.map((id) => sourceOf(`/photos/${id}`)),
  );
  const [chosen, setChosen] = useState(startsOn ? choices[0] : undefined);
  const [isLoaded, setIsLoaded] = useState(false);

  function choose(photo: PhotoSource | undefined): void {
    if (photo?.uri === chosen?.uri) return;
    setChosen(photo);
    setIsLoaded(false);
  }

  async function pickFromPhone(): Promise<void> {
    try {
      const [picked] = await photos.pick(1);
      if (!picked) return;
      const photo = { uri: picked.uri };
      setChoices([photo, ...choices]);
      choose(photo);
    } catch {
      showToast(t("share:photo.failed"));
    }
  }

  function toggle(): void {
    if (choices.length === 0) pickFromPhone();
    else choose(chosen ? undefined : choices[0]);
  }

  function dropUnreadable(): void {
    setChoices(choices.filter((photo) => photo !== chosen));
    choose(undefined);
    showToast(t("share:photo.failed"));
  }

  return {
    choices,
    chosen,
    choose,
    toggle,
    pickFromPhone,
    /** An image captured now would lack its photo. */
    isLoading: chosen !== undefined && !isLoaded,
    onLoad: () => setIsLoaded(true),
    onError: dropUnreadable,
  };
}
