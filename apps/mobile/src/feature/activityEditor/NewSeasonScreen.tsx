import { formatDate } from "@lednacek/i18n/formatDate";
import type { Activity } from "@lednacek/types/activity";
import { useNavigation } from "@react-navigation/native";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import { useLayoutEffect } from "react";
import { FormProvider } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { SubmitButton } from "../../components/form/SubmitButton";
import { Note } from "../../components/Note";
import { QueryScreen } from "../../components/QueryScreen";
import { Screen } from "../../components/Screen";
import type { ScreenProps } from "../../navigation/routes";
import { useActivityToEdit } from "../activity/activityQueries";
import { ScheduleFields } from "./ScheduleFields";
import { useSeasonForm } from "./useSeasonForm";

function SeasonEditor({ activity }: { activity: Activity }) {
  const { t } = useTranslation(["activity", "common"]);
  const { form, submission, hasEnded } = useSeasonForm(activity);
  const navigation = useNavigation();
  const isReady = activity.nextSeason !== null;
  const saveLabel = isReady ? t("common:save") : t("season.start");

  useLayoutEffect(() => {
    if (isReady) navigation.setOptions({ title: t("season.next") });
  }, [isReady, navigation, t]);

  return (
    <Screen footer={<SubmitButton label={saveLabel} submission={submission} />}>
      <Note
        tone="brand"
        icon={CalendarRange}
        title={t(hasEnded ? "season.ended" : "season.ending", {
          date: formatDate(activity.seasonEnd),
        })}
        text={t("season.keeps")}
      />
      <FormProvider {...form}>
        <ScheduleFields />
      </FormProvider>
    </Screen>
  );
}

export function NewSeasonScreen({ route }: ScreenProps<"NewSeason">) {
  return (
    <QueryScreen query={useActivityToEdit(route.params.activityId)}>
      {(activity) => <SeasonEditor activity={activity} />}
    </QueryScreen>
  );
}
