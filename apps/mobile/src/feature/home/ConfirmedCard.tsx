import { useNavigation } from "@react-navigation/native";
import Check from "lucide-react-native/icons/check";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../../components/Card";
import { Icon } from "../../components/Icon";
import { Text } from "../../components/Text";

type ConfirmedCardProps = { activityId: string; sessionId: string };

export function ConfirmedCard({ activityId, sessionId }: ConfirmedCardProps) {
  const { t } = useTranslation("home");
  const navigation = useNavigation();

  return (
    <Card
      variant="deep"
      className="flex-row items-center gap-3"
      onPress={() => navigation.navigate("Session", { activityId, sessionId })}
    >
      <View className="h-10 w-10 items-center justify-center rounded-full bg-on-deep/15">
        <Icon icon={Check} tone="onDeep" size={22} />
      </View>
      <View className="flex-1">
        <Text variant="strong" tone="onDeep">
          {t("confirmed")}
        </Text>
        <Text variant="caption" tone="mutedOnDeep">
          {t("whoIsHere")}
        </Text>
      </View>
      <Icon icon={ChevronRight} tone="mutedOnDeep" />
    </Card>
  );
}
