import type { User } from "@lednacek/types/user";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "../../components/Badge";
import { Card } from "../../components/Card";
import { Text } from "../../components/Text";

const tones = {
  waiting: "attention",
  approved: "success",
  declined: "danger",
  withdrawn: "danger",
} as const;

export function GuardianCard({ user }: { user: User }) {
  const { t } = useTranslation("guardian");
  const { guardianState, guardianContact } = user;
  if (!guardianState) return null;

  return (
    <Card className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="caption" tone="muted">
          {t("title")}
        </Text>
        <Badge
          tone={tones[guardianState]}
          label={t(`state.${guardianState}`)}
        />
      </View>
      <Text>{guardianContact}</Text>
    </Card>
  );
}
