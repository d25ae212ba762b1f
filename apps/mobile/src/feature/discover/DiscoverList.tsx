import { useNavigation } from "@react-navigation/native";
import SearchX from "lucide-react-native/icons/search-x";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { ListScreen } from "../../components/ListScreen";
import { useFoundActivities } from "./discoverQueries";
import type { DiscoverViewProps } from "./discoverView";
import { FoundActivityRow } from "./FoundActivityRow";

export function DiscoverList({
  search,
  controls,
  viewSwitch,
}: DiscoverViewProps) {
  const { t } = useTranslation("discover");
  const navigation = useNavigation();
  const found = useFoundActivities(search);
  const emptiness = search.q || search.kind ? "noMatch" : "noneYet";

  return (
    <ListScreen
      query={found}
      items={found.data}
      keyOf={(activity) => activity.id}
      renderItem={(activity) => <FoundActivityRow activity={activity} />}
      header={controls}
      floating={viewSwitch}
      empty={
        <EmptyState
          icon={SearchX}
          title={t(`${emptiness}.title`)}
          text={t(`${emptiness}.text`)}
        >
          <Button
            variant="secondary"
            label={t("create")}
            onPress={() => navigation.navigate("ActivityEditor")}
          />
        </EmptyState>
      }
    />
  );
}
