import CalendarSync from "lucide-react-native/icons/calendar-sync";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { IconTile } from "../../components/IconTile";
import { Text } from "../../components/Text";
import { SubscriptionAddress } from "./SubscriptionAddress";
import { useSubscription } from "./useSubscription";

type SubscriptionCardProps = { activityId: string; url: string | null };

export function SubscriptionCard({ activityId, url }: SubscriptionCardProps) {
  const { t } = useTranslation("calendar");
  const subscription = useSubscription(activityId);

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={CalendarSync} />
        <Text role="heading" variant="lead" weight="bold" className="flex-1">
          {t("subscription.title")}
        </Text>
      </View>
      <Text tone="muted">{t("subscription.text")}</Text>
      {url ? (
        <SubscriptionAddress url={url} subscription={subscription} />
      ) : (
        <Button
          saves
          label={t("subscription.start")}
          loading={subscription.isStarting}
          onPress={subscription.start}
        />
      )}
    </Card>
  );
}
