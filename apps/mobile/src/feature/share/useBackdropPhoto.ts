import { t } from "@lednacek/i18n";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { useImageSource } from "../../api/useImageSource";
import { showToast } from "../../components/toast";
import { useDevice } from "../../device/DeviceContext";

type PhotoSource = { uri: string; headers?: Record<string, string> };

export type BackdropPhoto = ReturnType<typeof useBackdropPhoto>;

function sayUnreadable(): void {
  showToast(t("share:photo.failed"));
}

/** A photo of the diary, or one from the phone, which is never uploaded. */
export function useBackdropPhoto(photoIds: string[], startsOn: boolean) {
  const { photos } = useDevice();
  const sourceOf = useImageSource();
  const [fromPhone, setFromPhone] = useState<PhotoSource[]>([]);
  const [unreadableUris, setUnreadableUris] = useState<string[]>([]);
  const fromDiary = photoIds.map((id) => sourceOf(`/photos/${id}`));
  const choices = [...fromPhone, ...fromDiary].filter(
    ({ uri }) => !unreadableUris.includes(uri),
  );
  const [chosen, setChosen] = useState(startsOn ? choices[0] : undefined);
  const [isLoaded, setIsLoaded] = useState(false);

  function choose(photo: PhotoSource | undefined): void {
    if (photo?.uri === chosen?.uri) return;
    setChosen(photo);
    setIsLoaded(false);
  }

  const picking = useMutation({
    mutationFn: () => photos.pick(1),
    onSuccess([file]) {
      if (!file) return;
      if (file === "unreadable") return sayUnreadable();
      setFromPhone([{ uri: file.uri }, ...fromPhone]);
      choose({ uri: file.uri });
    },
    onError: sayUnreadable,
  });

  function toggle(): void {
    if (chosen) choose(undefined);
    else if (choices.length > 0) choose(choices[0]);
    else picking.mutate();
  }

  function dropUnreadable(): void {
    if (chosen) setUnreadableUris([...unreadableUris, chosen.uri]);
    choose(undefined);
    sayUnreadable();
  }

  return {
    choices,
    chosen,
    choose,
    toggle,
    pickFromPhone: () => picking.mutate(),
    /** An image captured now would lack its photo. */
    isLoading: picking.isPending || (chosen !== undefined && !isLoaded),
    onLoad: () => setIsLoaded(true),
    onError: dropUnreadable,
  };
}
