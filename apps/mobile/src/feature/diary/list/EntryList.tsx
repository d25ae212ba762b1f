import type { EntryType } from "@lednacek/domain/vocabulary";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { ChipGroup } from "../../../components/ChipGroup";
import { ListScreen } from "../../../components/ListScreen";
import { SectionTitle } from "../../../components/SectionTitle";
import { StreakCard } from "../../statistics/StreakCard";
import { entryTypeOptions } from "../entryTypes";
import { SafetyNote } from "../SafetyNote";
import { DiaryHeaderButtons } from "./DiaryHeaderButtons";
import { EntryRow } from "./EntryRow";
import { NoEntries } from "./NoEntries";
import { ReadOnlyNote } from "./ReadOnlyNote";
import { RecheckButton } from "./RecheckButton";
import { useEntryList } from "./useEntryList";

export function EntryList({ canWrite }: { canWrite: boolean }) {
  const { t } = useTranslation("diary");
  const list = useEntryList();

  const header = (
    <>
      {!canWrite && <ReadOnlyNote />}
      <SafetyNote />
      {!list.isDiaryEmpty && (
        <>
          <StreakCard type={list.filter} onPress={list.openStatistics} />
          <ChipGroup<EntryType | null>
            scrolls
            label={t("list.filter")}
            options={[
              { value: null, label: t("list.all") },
              ...entryTypeOptions,
            ]}
            value={list.filter}
            onChange={list.setFilter}
          />
        </>
      )}
      <SectionTitle
        title={list.newestMonth}
        action={canWrite && <RecheckButton />}
      />
    </>
  );

  return (
    <>
      <DiaryHeaderButtons onStatistics={() => list.openStatistics()} />
      <ListScreen
        query={list.query}
        items={list.query.data}
        keyOf={(entry) => entry.id}
        sectionOf={list.sectionOf}
        renderItem={(entry) => (
          <EntryRow entry={entry} today={list.today} canWrite={canWrite} />
        )}
        empty={<NoEntries type={list.filter} />}
        header={header}
        floating={
          canWrite && (
            <Button
              variant="floating"
              icon={Plus}
              label={t("list.newEntry")}
              onPress={list.startEntry}
            />
          )
        }
      />
    </>
  );
}
