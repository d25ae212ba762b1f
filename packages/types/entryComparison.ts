import type { Measures } from "@lednacek/domain/entryMeasures";

import type { DiaryEntry } from "./diary";

/** Over `count` entries. Each average skips the empty values. */
export type AverageMeasures = Measures & { count: number };

/** Within an entry's type: the one before it, and the average of all the others. */
export type Comparison = {
  previous: DiaryEntry | null;
  average: AverageMeasures;
};

export type ComparedEntry = DiaryEntry & { comparison: Comparison };
