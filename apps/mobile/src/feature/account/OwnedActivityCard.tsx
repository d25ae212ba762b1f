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
  const canHandOver = useUser()?.status === "active" && activity.canHandOver;

  return (
    <Card className="gap-0.5">
      <Text variant="strong">{activity.name}</Text>
      <Text variant="caption" tone="muted">
        {canHandOver
          ? t("deletion.handOverHint")
          : t(`deletion.fate.${activity.fate}`)}
      </Text>
      {canHandOver && (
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
      )}
    </Card>
  );
}
