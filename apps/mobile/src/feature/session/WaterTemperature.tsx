import { formatTemperature } from "@lednacek/i18n/formatNumber";
import type { SessionDetail } from "@lednacek/types/session";
import Thermometer from "lucide-react-native/icons/thermometer";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { Card } from "../../components/Card";
import { Row } from "../../components/Row";
import { WaterSheet } from "./WaterSheet";

export function WaterTemperature({ session }: { session: SessionDetail }) {
  const { t } = useTranslation("session");
  const [isEditing, setIsEditing] = useState(false);
  const { waterC, canManage } = session;
  if (waterC === null && !canManage) return null;

  return (
    <Card variant="flush">
      <Row
        icon={Thermometer}
        title={t("water.title")}
        value={waterC === null ? t("water.record") : formatTemperature(waterC)}
        onPress={canManage ? () => setIsEditing(true) : undefined}
      />
      {isEditing && (
        <WaterSheet session={session} onClose={() => setIsEditing(false)} />
      )}
    </Card>
  );
}
