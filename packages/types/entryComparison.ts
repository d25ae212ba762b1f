import type { Measures } from "@lednacek/domain/entryMeasures";

import type { DiaryEntry } from "./diary";

/** Over `count` entries. Each average skips the empty values. */
export type AverageMeasures = Measures & { count: number };

/** An entry beside the one before it and the average of all the others, within its type. */
export type ComparedEntry = DiaryEntry & {
  comparison: { previous: DiaryEntry | null; average: AverageMeasures };
};
