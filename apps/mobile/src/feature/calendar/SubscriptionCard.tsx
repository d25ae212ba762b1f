import CalendarSync from "lucide-react-native/icons/calendar-sync";
import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/Button";
import { Card } from "../../components/Card";
import { Field } from "../../components/form/Field";
import { IconButton } from "../../components/IconButton";
import { IconTile } from "../../components/IconTile";
import { Text } from "../../components/Text";
import { useSubscription } from "./useSubscription";

type SubscriptionCardProps = { activityId: string; url: string | null };

export function SubscriptionCard({ activityId, url }: SubscriptionCardProps) {
  const { t } = useTranslation("calendar", { keyPrefix: "subscription" });
  const subscription = useSubscription(activityId);

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={CalendarSync} />
        <Text role="heading" variant="lead" weight="bold" className="flex-1">
          {t("title")}
        </Text>
      </View>
      <Text tone="muted">{t("text")}</Text>
      {url ? (
        <>
          <Field label={t("address")} hint={t("howTo")}>
            <View className="flex-row items-center rounded-control bg-sunken pl-3">
              <Text variant="caption" numberOfLines={1} className="flex-1">
                {url}
              </Text>
              <IconButton
                icon={Share}
                tone="brand"
                label={t("share")}
                onPress={() => subscription.shareAddress(url)}
              />
            </View>
          </Field>
          <Button
            label={t("open")}
            onPress={() => subscription.openInCalendar(url)}
          />
          <Button
            saves
            variant="quiet"
            label={t("end")}
            loading={subscription.isEnding}
            onPress={subscription.end}
            className="-my-2"
          />
        </>
      ) : (
        <Button
          saves
          label={t("start")}
          loading={subscription.isStarting}
          onPress={subscription.start}
        />
      )}
    </Card>
  );
}
