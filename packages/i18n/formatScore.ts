import { percentOf, type Score } from "@lednacek/domain/consistency";

import { formatPercent } from "./formatNumber";
import { t } from "./index";

// Numbers whose spoken form begins with dv, tř, čt, s or š take "ze": ze sedmi, ze třiceti, ze sta.
// The twenties are more usual without it.
const VOCALISED_NUMBER = /^(1?[23467]|[3467]\d|[123467]\d\d)$/;

/** `86 %`, or a dash while nothing has been held. */
export function formatScore(score: Score): string {
  const percent = percentOf(score);
  return percent === null ? "–" : formatPercent(percent);
}

/** `5 ze 7` */
export function formatOutOf({ attended, held }: Score): string {
  const isVocalised = VOCALISED_NUMBER.test(String(held));
  return t(isVocalised ? "format:outOfVocalised" : "format:outOf", {
    part: attended,
    whole: held,
  });
}

/** `24 z 28 termínů` */
export function formatFraction(score: Score): string {
  return t("ranking:fraction", {
    fraction: formatOutOf(score),
    count: score.held,
  });
}
