import { lightColors } from "@lednacek/brand/colors";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { Card } from "../../components/Card";
import { Text } from "../../components/Text";

export function InvitationCard({ name, url }: { name: string; url: string }) {
  const { t } = useTranslation("invitation");

  return (
    <Card variant="deep" className="items-center gap-4">
      <Text
        role="heading"
        variant="heading"
        tone="onDeep"
        className="text-center"
      >
        {name}
      </Text>
      {/* Dark on white in the dark theme too: many cameras read nothing else. */}
      <View
        accessible
        role="img"
        aria-label={t("qrCode")}
        className="rounded-card bg-on-deep p-5"
      >
        <QRCode
          value={url}
          size={204}
          color={lightColors.ink}
          backgroundColor={lightColors.surface}
        />
      </View>
      <Text variant="caption" tone="mutedOnDeep" className="text-center">
        {t("scan")}
      </Text>
    </Card>
  );
}
