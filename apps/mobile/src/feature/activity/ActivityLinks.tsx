import type { Activity } from "@lednacek/types/activity";
import { useNavigation } from "@react-navigation/native";
import CalendarCheck from "lucide-react-native/icons/calendar-check";
import CalendarRange from "lucide-react-native/icons/calendar-range";
import CirclePlus from "lucide-react-native/icons/circle-plus";
import Table from "lucide-react-native/icons/table";
import Users from "lucide-react-native/icons/users";
import { useTranslation } from "react-i18next";

import { useToday } from "../../api/useToday";
import { Badge } from "../../components/Badge";
import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";
import { standingIn } from "./standing";

type Destination =
  "Members" | "MyAttendance" | "Attendance" | "NewSession" | "NewSeason";

export function ActivityLinks({ activity }: { activity: Activity }) {
  const { t } = useTranslation("activity");
  const navigation = useNavigation();
  const hasSeasonBegun = activity.seasonStart <= useToday();
  const { archived, nextSeason, requestCount } = activity;

  const opens = (screen: Destination) => () =>
    navigation.navigate(screen, { activityId: activity.id });
  const requests = (
    <Badge
      tone="attention"
      label={t("detail.requests", { count: requestCount })}
    />
  );

  return (
    <>
      <RowGroup>
        <Row
          icon={Users}
          title={t("detail.members")}
          trailing={requestCount > 0 ? requests : undefined}
          onPress={opens("Members")}
        />
        <Row
          icon={CalendarCheck}
          title={t("detail.myAttendance")}
          onPress={opens("MyAttendance")}
        />
      </RowGroup>
      {standingIn(activity).isAdministrator && (
        <>
          <SectionTitle title={t("detail.organizing")} />
          <RowGroup>
            <Row
              icon={Table}
              title={t("detail.attendance")}
              onPress={opens("Attendance")}
            />
            {!archived && (
              <Row
                icon={CirclePlus}
                title={t("detail.newSession")}
                onPress={opens("NewSession")}
              />
            )}
            {!archived && hasSeasonBegun && (
              <Row
                icon={CalendarRange}
                title={t(nextSeason ? "season.next" : "season.new")}
                onPress={opens("NewSeason")}
              />
            )}
          </RowGroup>
        </>
      )}
    </>
  );
}
