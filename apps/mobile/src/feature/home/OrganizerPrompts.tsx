import type { CalendarDate } from "@lednacek/domain/calendarDate";
import { needsNewSeason } from "@lednacek/domain/season";
import { formatDate } from "@lednacek/i18n/formatDate";
import type { HomeActivity } from "@lednacek/types/home";
import { useNavigation } from "@react-navigation/native";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";

import { Divider } from "../../components/Divider";
import { Row } from "../../components/Row";

type OrganizerPromptsProps = { activity: HomeActivity; today: CalendarDate };

export function OrganizerPrompts({ activity, today }: OrganizerPromptsProps) {
  const { t } = useTranslation(["home", "activity"]);
  const navigation = useNavigation();
  const { id: activityId, waitingRequests, seasonEnd } = activity;

  return (
    <>
      {waitingRequests > 0 && (
        <>
          <Divider />
          <Row
            icon={UserPlus}
            title={t("requests", { count: waitingRequests })}
            onPress={() => navigation.navigate("Members", { activityId })}
          />
        </>
      )}
      {needsNewSeason(seasonEnd, today) && (
        <>
          <Divider />
          <Row
            icon={CalendarPlus}
            title={t("activity:season.prepare")}
            subtitle={t(
              seasonEnd < today
                ? "activity:season.ended"
                : "activity:season.ending",
              {
                date: formatDate(seasonEnd),
              },
            )}
            onPress={() => navigation.navigate("NewSeason", { activityId })}
          />
        </>
      )}
    </>
  );
}
