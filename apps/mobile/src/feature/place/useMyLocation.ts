import type { Point } from "@lednacek/domain/distance";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useDevice } from "../../device/DeviceContext";

/** One fix, on request. `problem` says why the last request gave none. */
export function useMyLocation(onFound: (point: Point) => void) {
  const { t } = useTranslation("activity");
  const { location } = useDevice();
  const [isLocating, setIsLocating] = useState(false);
  const [problem, setProblem] = useState<string>();

  async function locate(): Promise<void> {
    setProblem(undefined);
    setIsLocating(true);
    const answer = await location.getFix();
    setIsLocating(false);
    if (answer.kind === "fix") onFound({ lat: answer.lat, lng: answer.lng });
    else setProblem(t(`location.${answer.kind}`));
  }

  return { locate, isLocating, problem };
}
