import { formatMonth } from "@lednacek/i18n/formatDate";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { usePragueNow } from "../../api/usePragueNow";
import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { ListScreen } from "../../components/ListScreen";
import { showableData } from "../../components/QueryState";
import type { ScreenProps } from "../../navigation/routes";
import { OwnScoreCard } from "../ranking/OwnScoreCard";
import { hasCome } from "../session/hasCome";
import { SeasonPicker } from "../session/SeasonPicker";
import { useSeasonSessions } from "../session/sessionQueries";
import { HistoryRow } from "./HistoryRow";

export function MyAttendanceScreen({
  route,
  navigation,
}: ScreenProps<"MyAttendance">) {
  const { t } = useTranslation("attendance");
  const { activityId } = route.params;
  const now = usePragueNow();
  const [seasonId, setSeasonId] = useState<string>();
  const query = useSeasonSessions(activityId, seasonId);
  const season = showableData(query);
  const history = season?.sessions
    .filter(
      ({ mark, opensAt }) => mark !== "uncounted" && hasCome(opensAt, now),
    )
    .reverse();

  return (
    <ListScreen
      query={query}
      header={
        season && (
          <>
            <SeasonPicker
              choice={season}
              onChange={({ id }) => setSeasonId(id)}
            />
            {season.score.held > 0 && <OwnScoreCard score={season.score} />}
          </>
        )
      }
      items={history}
      keyOf={(session) => session.id}
      sectionOf={(session) => formatMonth(session.startsAt)}
      renderItem={(session) => (
        <HistoryRow
          session={session}
          onPress={() =>
            navigation.navigate("Session", { sessionId: session.id })
          }
        />
      )}
      empty={
        <EmptyState
          icon={CalendarCheck}
          title={t("mine.emptyTitle")}
          text={t("mine.emptyText")}
        >
          <Button
            variant="secondary"
            label={t("mine.showSessions")}
            onPress={() => navigation.navigate("Sessions", { activityId })}
          />
        </EmptyState>
      }
    />
  );
}
