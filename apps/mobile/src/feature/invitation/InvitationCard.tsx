import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../../components/Card";
import { Text } from "../../components/Text";
import { QrCode } from "./QrCode";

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
        <QrCode text={url} size={204} />
      </View>
      <Text variant="caption" tone="mutedOnDeep" className="text-center">
        {t("scan")}
      </Text>
    </Card>
  );
}
