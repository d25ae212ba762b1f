import { datePart } from "@lednacek/domain/calendarDate";
import type { EntryType } from "@lednacek/domain/vocabulary";
import { formatMonth } from "@lednacek/i18n/formatDate";
import type { DiaryEntry } from "@lednacek/types/diary";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useToday } from "../../../api/useToday";
import { useEntries } from "../diaryQueries";

export function useEntryList() {
  const navigation = useNavigation();
  const today = useToday();
  const [filter, setFilter] = useState<EntryType | null>(null);
  const query = useEntries(filter);
  const entries = query.data ?? [];
  const newestMonth = formatMonth(entries[0]?.at ?? today);

  /** The newest month's title stands in the header, beside the re-check button. */
  function sectionOf(entry: DiaryEntry): string {
    const month = formatMonth(entry.at);
    return month === newestMonth ? "" : month;
  }

  /** At the type's newest entry, because the present month is empty all summer. */
  function openStatistics(
    type = filter ?? entries[0]?.type ?? "outdoorSwim",
  ): void {
    const newest = entries.find((entry) => entry.type === type);
    navigation.navigate("Statistics", {
      type,
      date: newest ? datePart(newest.at) : today,
    });
  }

  return {
    query,
    today,
    filter,
    setFilter,
    newestMonth,
    sectionOf,
    isDiaryEmpty: filter === null && query.data?.length === 0,
    openStatistics,
    startEntry: () =>
      navigation.navigate("EntryEditor", { newType: filter ?? "outdoorSwim" }),
  };
}
