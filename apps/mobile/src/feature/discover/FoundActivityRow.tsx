import { formatKind } from "@lednacek/i18n/formatActivity";
import type { FoundActivity } from "@lednacek/types/discover";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Row } from "../../components/Row";
import { KindTile } from "../activity/KindTile";

export function FoundActivityRow({ activity }: { activity: FoundActivity }) {
  const { t } = useTranslation(["activity", "discover"]);
  const navigation = useNavigation();
  const facts = [
    formatKind(activity),
    t("members", { count: activity.memberCount }),
    activity.visibility === "approval" && t("discover:byApproval"),
  ];

  return (
    <Row
      leading={<KindTile kind={activity.kind} />}
      title={activity.name}
      subtitle={`${activity.placeName}\n${facts.filter(Boolean).join(" · ")}`}
      onPress={() =>
        navigation.navigate("Activity", { activityId: activity.id })
      }
    />
  );
}
