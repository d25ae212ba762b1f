import { t } from "@lednacek/i18n";
import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import type { View } from "react-native";

import { showToast } from "../../components/toast";
import type { PixelSize } from "../../device/Device";
import { useDevice } from "../../device/DeviceContext";

export function useImageActions(size: PixelSize) {
  const { images, share, dialogs, links, haptics } = useDevice();
  const cardRef = useRef<View>(null);

  function capture(): Promise<string> {
    if (!cardRef.current) throw new Error("The image is not on the screen");
    return images.capture(cardRef.current, size);
  }

  async function offerSettings(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("share:denied.title"),
      message: t("share:denied.message"),
      confirmLabel: t("openSettings"),
    });
    if (isConfirmed) await links.openSettings();
  }

  async function saveToGallery(): Promise<void> {
    const outcome = await images.saveToGallery(await capture());
    if (outcome === "denied") return offerSettings();
    haptics.success();
    showToast(t("share:saved"));
  }

  const onError = () => showToast(t("share:failed"));
  const saving = useMutation({ mutationFn: saveToGallery, onError });
  const sharing = useMutation({
    mutationFn: async () => share.image(await capture()),
    onError,
  });

  return { cardRef, saving, sharing };
}
