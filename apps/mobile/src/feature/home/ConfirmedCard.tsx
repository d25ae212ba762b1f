import type { HomeActivity } from "@lednacek/types/home";
import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";

type ConfirmedCardProps = { activity: HomeActivity; sessionId: string };

export function ConfirmedCard({ activity, sessionId }: ConfirmedCardProps) {
  const { t } = useTranslation("home");
  const navigation = useNavigation();

  return (
    <Card
      variant="deep"
      className="flex-row items-center gap-3"
      onPress={() => navigation.navigate("Session", { sessionId })}
    >
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-2">
          <Icon icon={CircleCheck} tone="mutedOnDeep" size={18} />
          <Text variant="label" tone="mutedOnDeep" className="shrink">
            {t("confirmed")}
          </Text>
        </View>
        <Text variant="heading" tone="onDeep">
          {activity.name}
        </Text>
        <Text tone="onDeep">{t("whoIsHere")}</Text>
      </View>
      <Icon icon={ChevronRight} tone="mutedOnDeep" />
    </Card>
  );
}
