import type { HomeActivity } from "@lednacek/types/home";
import { useNavigation } from "@react-navigation/native";
import Archive from "lucide-react-native/icons/archive";
import { useTranslation } from "react-i18next";

import { Row } from "../../components/Row";
import { RowGroup } from "../../components/RowGroup";
import { SectionTitle } from "../../components/SectionTitle";

type ArchivedActivitiesProps = { activities: HomeActivity[] };

export function ArchivedActivities({ activities }: ArchivedActivitiesProps) {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  if (activities.length === 0) return null;

  return (
    <>
      <SectionTitle title={t("archived")} />
      <RowGroup>
        {activities.map(({ id, name }) => (
          <Row
            key={id}
            icon={Archive}
            title={name}
            onPress={() => navigation.navigate("Activity", { activityId: id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
