import { toPragueTime } from "@lednacek/domain/pragueTime";
import type { DiaryEntry } from "@lednacek/types/diary";

import type { EntryRow } from "./entryRepository";

export function toEntry(entry: EntryRow): DiaryEntry {
  return {
    id: entry.id,
    type: entry.type,
    at: toPragueTime(entry.at),
    source: entry.source,
    attendanceId: entry.attendanceId,
    placeName: entry.placeName,
    waterC: entry.waterC,
    airC: entry.airC,
    airFromForecast: entry.airFromForecast,
    durationSec: entry.durationSec,
    distanceM: entry.distanceM,
    feelBefore: entry.feelBefore,
    feelAfter: entry.feelAfter,
    note: entry.note,
    photoIds: entry.photoIds,
    userEdited: entry.userEdited,
    updatedAt: toPragueTime(entry.updatedAt),
  };
}
