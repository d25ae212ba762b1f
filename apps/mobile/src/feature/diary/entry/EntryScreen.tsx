import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";

import { Button } from "../../../components/Button";
import { Card } from "../../../components/Card";
import { HeaderButtons } from "../../../components/HeaderButtons";
import { IconButton } from "../../../components/IconButton";
import { QueryScreen } from "../../../components/QueryScreen";
import { RetryNote } from "../../../components/RetryNote";
import { Screen } from "../../../components/Screen";
import { Text } from "../../../components/Text";
import type { ScreenProps } from "../../../navigation/routes";
import { PhotoGallery } from "../../photo/PhotoGallery";
import { useDiaryStatus, useEntry } from "../diaryQueries";
import { EntryFeelings } from "./EntryFeelings";
import { EntryMeasures } from "./EntryMeasures";
import { EntrySummary } from "./EntrySummary";

export function EntryScreen({ route, navigation }: ScreenProps<"Entry">) {
  const { t } = useTranslation("diary");
  const { entryId } = route.params;
  const query = useEntry(entryId);
  const canWrite = useDiaryStatus().data?.access === "open";
  const edit = () => navigation.navigate("EntryEditor", { entryId });

  return (
    <QueryScreen query={query}>
      {(entry) => (
        <Screen
          refreshes={query}
          footer={
            <Button
              icon={Share}
              label={t("entry.share")}
              onPress={() => navigation.navigate("ShareImage", { entryId })}
            />
          }
        >
          {canWrite && (
            <HeaderButtons>
              <IconButton
                icon={Pencil}
                label={t("entry.edit")}
                onPress={edit}
              />
            </HeaderButtons>
          )}
          <EntrySummary entry={entry} />
          <EntryFeelings entry={entry} />
          {entry.note !== null && (
            <Card className="gap-1">
              <Text variant="caption" tone="muted">
                {t("field.note")}
              </Text>
              <Text selectable>{entry.note}</Text>
            </Card>
          )}
          {entry.photoIds.length > 0 && (
            <PhotoGallery photoIds={entry.photoIds} />
          )}
          <EntryMeasures
            entry={entry}
            comparison={entry.comparison}
            onEdit={canWrite ? edit : undefined}
          />
          {query.error && !entry.comparison && (
            <RetryNote text={t("comparison.failed")} query={query} />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
