import type { CalendarDate } from "@lednacek/domain/calendarDate";
import { needsNewSeason } from "@lednacek/domain/season";
import { formatDate } from "@lednacek/i18n/formatDate";
import { useNavigation } from "@react-navigation/native";
import CalendarPlus from "lucide-react-native/icons/calendar-plus";
import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";

import { useToday } from "../../api/useToday";

type ManagedActivity = {
  activityId: string;
  requestCount: number;
  lastSeasonEnd: CalendarDate;
};

/** What waits for an organizer: requests to decide, and a season that is running out. */
export function useOrganizerPrompts({
  activityId,
  requestCount,
  lastSeasonEnd,
}: ManagedActivity) {
  const { t } = useTranslation("activity");
  const navigation = useNavigation();
  const today = useToday();

  const requests = requestCount > 0 && {
    icon: UserPlus,
    title: t("detail.waiting", { count: requestCount }),
    onPress: () => navigation.navigate("Members", { activityId }),
  };
  const season = needsNewSeason(lastSeasonEnd, today) && {
    icon: CalendarPlus,
    title: t("season.prepare"),
    subtitle: t(lastSeasonEnd < today ? "season.ended" : "season.ending", {
      date: formatDate(lastSeasonEnd),
    }),
    onPress: () => navigation.navigate("NewSeason", { activityId }),
  };
  return [requests, season].filter((prompt) => prompt !== false);
}
