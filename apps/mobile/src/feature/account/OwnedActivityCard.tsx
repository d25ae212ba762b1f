import type { OwnedActivity } from "@lednacek/types/user";
import { useNavigation } from "@react-navigation/native";
import KeyRound from "lucide-react-native/icons/key-round";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Text } from "../../components/Text";
import { useUser } from "../auth/authQueries";

export function OwnedActivityCard({ activity }: { activity: OwnedActivity }) {
  const { t } = useTranslation("account");
  const navigation = useNavigation();
  const isActive = useUser()?.status === "active";

  return (
    <Card className="gap-0.5">
      <Text variant="strong">{activity.name}</Text>
      <Text variant="caption" tone="muted">
        {t(`deletion.fate.${activity.fate}`)}
      </Text>
      {isActive && activity.canHandOver && (
        <>
          <Text variant="caption" tone="muted">
            {t("deletion.handOverHint")}
          </Text>
          <Button
            variant="secondary"
            icon={KeyRound}
            label={t("deletion.handOver")}
            spokenLabel={t("deletion.handOverSpoken", { name: activity.name })}
            onPress={() =>
              navigation.navigate("HandOver", { activityId: activity.id })
            }
            className="mt-2.5"
          />
        </>
      )}
    </Card>
  );
}
