import { type CalendarDate, datePart } from "@lednacek/domain/calendarDate";
import { needsNewSeason } from "@lednacek/domain/season";
import { formatDate } from "@lednacek/i18n/formatDate";
import { useNavigation } from "@react-navigation/native";
import CalendarClock from "lucide-react-native/icons/calendar-clock";
import { useTranslation } from "react-i18next";

import { usePragueNow } from "../../api/usePragueNow";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { Row } from "../../components/Row";

type SeasonPromptProps = { activityId: string; seasonEnd: CalendarDate };

/** Shows once the latest season is running out. */
export function SeasonPrompt({ activityId, seasonEnd }: SeasonPromptProps) {
  const { t } = useTranslation("activity");
  const navigation = useNavigation();
  const today = datePart(usePragueNow());
  if (!needsNewSeason(seasonEnd, today)) return null;

  return (
    <Card variant="flush">
      <Row
        leading={<IconTile icon={CalendarClock} tone="attention" />}
        title={t("season.prepare")}
        subtitle={t(seasonEnd < today ? "season.ended" : "season.ending", {
          date: formatDate(seasonEnd),
        })}
        onPress={() => navigation.navigate("NewSeason", { activityId })}
      />
    </Card>
  );
}
