import type { Point } from "@lednacek/domain/distance";
import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import type { LocationAnswer } from "../../device/Device";
import { useDevice } from "../../device/DeviceContext";

/** One fix, on request. Without one, a dialog says why and offers the settings or another try. */
export function useMyLocation(onFound: (point: Point) => void) {
  const { t } = useTranslation(["activity", "common"]);
  const { location, dialogs, links } = useDevice();
  const locating = useMutation({ mutationFn: () => location.getFix() });

  // A callback given here is dropped if the user has left before the answer comes.
  const locate = () => locating.mutate(undefined, { onSuccess: receive });

  async function receive(answer: LocationAnswer): Promise<void> {
    if (answer.kind === "fix")
      return onFound({ lat: answer.lat, lng: answer.lng });

    const needsPermission =
      answer.kind === "denied" || answer.kind === "approximate";
    const isConfirmed = await dialogs.confirm({
      title: t("location.title"),
      message: t(`location.${answer.kind}`),
      confirmLabel: t(needsPermission ? "common:openSettings" : "common:retry"),
    });
    if (!isConfirmed) return;
    if (needsPermission) links.openSettings();
    else locate();
  }

  return { locate, isLocating: locating.isPending };
}
