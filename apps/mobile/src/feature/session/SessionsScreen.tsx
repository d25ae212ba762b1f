import { formatMonth } from "@lednacek/i18n/formatDate";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { ListScreen } from "../../components/ListScreen";
import { Segmented } from "../../components/Segmented";
import type { ScreenProps } from "../../navigation/routes";
import { formatSessionCount } from "./formatSessionCount";
import { SeasonPicker } from "./SeasonPicker";
import { SessionRow } from "./SessionRow";
import { TENSES, useSessionList } from "./useSessionList";

export function SessionsScreen({ route, navigation }: ScreenProps<"Sessions">) {
  const { t } = useTranslation("session");
  const { activityId } = route.params;
  const { query, season, sessions, canAdd, tense, setTense, pickSeason } =
    useSessionList(activityId);

  const header = season && (
    <>
      <Segmented
        label={t("list.filter")}
        options={TENSES.map((value) => ({ value, label: t(`list.${value}`) }))}
        value={tense}
        onChange={setTense}
      />
      <SeasonPicker
        choice={season}
        remark={formatSessionCount(sessions)}
        onChange={pickSeason}
      />
    </>
  );

  return (
    <ListScreen
      query={query}
      header={header}
      items={sessions}
      keyOf={(session) => session.id}
      sectionOf={(session) => formatMonth(session.startsAt)}
      renderItem={(session) => (
        <SessionRow
          hidesYear
          session={session}
          onPress={() =>
            navigation.navigate("Session", { sessionId: session.id })
          }
        />
      )}
      empty={
        <EmptyState
          icon={CalendarDays}
          title={t(`list.empty.${tense}.title`)}
          text={t(`list.empty.${tense}.text`)}
        />
      }
      floating={
        canAdd && (
          <Button
            variant="floating"
            icon={Plus}
            label={t("list.add")}
            onPress={() => navigation.navigate("NewSession", { activityId })}
          />
        )
      }
    />
  );
}
