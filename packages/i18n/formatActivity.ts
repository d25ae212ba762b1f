import type { ActivityKind } from "@lednacek/domain/vocabulary";

import { t } from "./index";

type Kinded = { kind: ActivityKind; kindLabel: string | null };

/** `Otužování`, or the organizer's own word for another type. */
export function formatKind({ kind, kindLabel }: Kinded): string {
  return kindLabel ?? t(`activity:kind.${kind}`);
}
