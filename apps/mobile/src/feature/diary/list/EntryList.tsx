import { datePart } from "@lednacek/domain/calendarDate";
import type { EntryType } from "@lednacek/domain/vocabulary";
import { formatMonth } from "@lednacek/i18n/formatDate";
import type { DiaryEntry } from "@lednacek/types/diary";
import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { usePragueNow } from "../../../api/usePragueNow";
import { Button } from "../../../components/Button";
import { ChipGroup } from "../../../components/ChipGroup";
import { ListScreen } from "../../../components/ListScreen";
import { SectionTitle } from "../../../components/SectionTitle";
import { StreakCard } from "../../statistics/StreakCard";
import { useEntries } from "../diaryQueries";
import { entryTypeOptions } from "../entryTypes";
import { SafetyNote } from "../SafetyNote";
import { DiaryHeaderButtons } from "./DiaryHeaderButtons";
import { EntryRow } from "./EntryRow";
import { NoEntries } from "./NoEntries";
import { ReadOnlyNote } from "./ReadOnlyNote";
import { RecheckButton } from "./RecheckButton";

export function EntryList({ canWrite }: { canWrite: boolean }) {
  const { t } = useTranslation("diary");
  const { navigate } = useNavigation();
  const today = datePart(usePragueNow());
  const [type, setType] = useState<EntryType | null>(null);
  const entries = useEntries(type);

  // The newest month's title stands in the header, beside the re-check button.
  const newestMonth = formatMonth(entries.data?.[0]?.at ?? today);
  function monthOf(entry: DiaryEntry): string {
    const month = formatMonth(entry.at);
    return month === newestMonth ? "" : month;
  }

  return (
    <>
      <DiaryHeaderButtons type={type} />
      <ListScreen
        query={entries}
        items={entries.data}
        keyOf={(entry) => entry.id}
        sectionOf={monthOf}
        renderItem={(entry) => (
          <EntryRow entry={entry} today={today} canWrite={canWrite} />
        )}
        empty={<NoEntries type={type} />}
        header={
          <>
            {!canWrite && <ReadOnlyNote />}
            <SafetyNote />
            <StreakCard type={type ?? undefined} />
            <ChipGroup<EntryType | null>
              scrolls
              label={t("list.filter")}
              options={[
                { value: null, label: t("list.all") },
                ...entryTypeOptions,
              ]}
              value={type}
              onChange={setType}
            />
            <SectionTitle
              title={newestMonth}
              action={canWrite && <RecheckButton />}
            />
          </>
        }
        floating={
          canWrite && (
            <Button
              variant="floating"
              icon={Plus}
              label={t("list.newEntry")}
              onPress={() => navigate("EntryEditor")}
            />
          )
        }
      />
    </>
  );
}
