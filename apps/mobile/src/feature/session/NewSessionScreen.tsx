import CalendarRange from "lucide-react-native/icons/calendar-range";
import { useTranslation } from "react-i18next";

import { useToday } from "../../api/useToday";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { QueryScreen } from "../../components/QueryScreen";
import { Screen } from "../../components/Screen";
import type { ScreenProps } from "../../navigation/routes";
import { useActivity } from "../activity/activityQueries";
import { NewSessionForm } from "./NewSessionForm";

export function NewSessionScreen({
  route,
  navigation,
}: ScreenProps<"NewSession">) {
  const { t } = useTranslation(["session", "activity"]);
  const { activityId } = route.params;
  const today = useToday();
  const query = useActivity(activityId);

  const seasonOver = (
    <Screen>
      <EmptyState
        icon={CalendarRange}
        title={t("new.seasonOver.title")}
        text={t("new.seasonOver.text")}
      >
        <Button
          label={t("activity:season.prepare")}
          onPress={() => navigation.navigate("NewSeason", { activityId })}
        />
      </EmptyState>
    </Screen>
  );

  return (
    <QueryScreen query={query}>
      {(activity) => {
        const hasBegun = activity.seasonStart <= today;
        const firstDay = hasBegun ? today : activity.seasonStart;
        const lastDay = (activity.nextSeason ?? activity).seasonEnd;
        if (lastDay < today) return seasonOver;
        return (
          <NewSessionForm
            activity={activity}
            days={{ from: firstDay, to: lastDay }}
          />
        );
      }}
    </QueryScreen>
  );
}
