import type { DateRange } from "@lednacek/domain/calendarDate";
import type { Statistics } from "@lednacek/domain/statistics";
import type { EntryType } from "@lednacek/domain/vocabulary";
import type { Highlights, Streaks } from "@lednacek/types/statistics";
import { useQuery } from "@tanstack/react-query";

import { queryRoots } from "../../api/queryKeys";
import { useApi } from "../../api/useApi";
import { untilDiaryChanges } from "../diary/diaryQueries";

export function useStatistics(type: EntryType, { from, to }: DateRange) {
  const api = useApi();
  const params = { type, from, to };
  return useQuery({
    queryKey: [...queryRoots.diary, "statistics", params],
    queryFn: async () =>
      (await api.get<Statistics>("/diary/statistics", { params })).data,
    ...untilDiaryChanges,
  });
}

export function useHighlights(type: EntryType, { from, to }: DateRange) {
  const api = useApi();
  const params = { type, from, to };
  return useQuery({
    queryKey: [...queryRoots.diary, "highlights", params],
    queryFn: async () =>
      (await api.get<Highlights>("/diary/highlights", { params })).data,
    ...untilDiaryChanges,
  });
}

export function useStreaks() {
  const api = useApi();
  return useQuery({
    queryKey: [...queryRoots.diary, "streaks"],
    queryFn: async () =>
      (await api.get<Streaks>("/diary/streaks")).data.streaks,
  });
}
