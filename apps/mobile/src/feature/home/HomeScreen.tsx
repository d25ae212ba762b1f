import { useNavigation } from "@react-navigation/native";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import { useTranslation } from "react-i18next";

import { HeaderButtons } from "../../components/HeaderButtons";
import { IconButton } from "../../components/IconButton";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { ArchivedActivities } from "./ArchivedActivities";
import { CurrentActivities } from "./CurrentActivities";
import { useHome } from "./homeQueries";
import { OutdatedNote } from "./OutdatedNote";

export function HomeScreen() {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  const home = useHome();

  return (
    <Screen refreshes={home}>
      <HeaderButtons>
        <IconButton
          icon={Search}
          label={t("discover")}
          onPress={() => navigation.navigate("Discover")}
        />
        <IconButton
          icon={Plus}
          label={t("create")}
          onPress={() => navigation.navigate("ActivityEditor")}
        />
      </HeaderButtons>
      <QueryState query={home}>
        {({ activities }) => (
          <>
            <OutdatedNote query={home} />
            <CurrentActivities
              activities={activities.filter(({ archived }) => !archived)}
            />
            <ArchivedActivities
              activities={activities.filter(({ archived }) => archived)}
            />
          </>
        )}
      </QueryState>
    </Screen>
  );
}
