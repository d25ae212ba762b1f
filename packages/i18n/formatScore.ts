import { percentOf, type Score } from "@lednacek/domain/consistency";

import { formatPercent } from "./formatNumber";
import { t } from "./index";

/** `86 %`, or a dash while nothing has been held. */
export function formatScore(score: Score): string {
  const percent = percentOf(score);
  return percent === null ? "–" : formatPercent(percent);
}

/** `24 z 28 termínů` */
export function formatFraction({ attended, held }: Score): string {
  return t("ranking:fraction", { attended, count: held });
}
