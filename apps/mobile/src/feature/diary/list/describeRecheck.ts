import { t } from "@lednacek/i18n";
import type { RecheckResult } from "@lednacek/types/diary";

export function describeRecheck({ added, removed }: RecheckResult): string {
  const sentences = [];
  if (added > 0) sentences.push(t("diary:recheck.added", { count: added }));
  if (removed > 0)
    sentences.push(t("diary:recheck.removed", { count: removed }));
  return sentences.join(" ") || t("diary:recheck.unchanged");
}
