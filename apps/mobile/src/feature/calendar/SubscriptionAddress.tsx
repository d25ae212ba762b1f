import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/Button";
import { IconButton } from "../../components/IconButton";
import { LinkField } from "../../components/LinkField";
import { Note } from "../../components/Note";
import type { Subscription } from "./useSubscription";

type SubscriptionAddressProps = { url: string; subscription: Subscription };

export function SubscriptionAddress({
  url,
  subscription,
}: SubscriptionAddressProps) {
  const { t } = useTranslation("calendar");
  const share = () => subscription.shareAddress(url);

  return (
    <>
      <LinkField
        label={t("subscription.address")}
        hint={t("subscription.addressHint")}
        url={url}
        trailing={
          <IconButton
            icon={Share}
            tone="brand"
            label={t("subscription.share")}
            onPress={share}
          />
        }
      />
      {subscription.canOpen ? (
        <Button
          label={t("subscription.open")}
          onPress={() => subscription.openInCalendar(url)}
        />
      ) : (
        <View role="alert" aria-live="polite" className="gap-3">
          <Note
            tone="attention"
            title={t("subscription.byHand.title")}
            text={t("subscription.byHand.text")}
          />
          <Button label={t("subscription.byHand.send")} onPress={share} />
        </View>
      )}
      <Button
        saves
        variant="quiet"
        label={t("subscription.end")}
        loading={subscription.isEnding}
        onPress={subscription.end}
        className="-my-2"
      />
    </>
  );
}
