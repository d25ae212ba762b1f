import type { Measure } from "@lednacek/domain/entryMeasures";
import type { Comparison } from "@lednacek/types/entryComparison";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import FaceSmiling from "lucide-react-native/icons/face-slightly-smiling";
import Ruler from "lucide-react-native/icons/ruler";
import Thermometer from "lucide-react-native/icons/thermometer";
import Timer from "lucide-react-native/icons/timer";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "../../../components/Icon";
import { ROW_LAYOUT } from "../../../components/Row";
import { Text } from "../../../components/Text";
import { compareMeasure, formatMeasure } from "./measureText";

const icons = {
  waterC: Thermometer,
  airC: CloudSun,
  durationSec: Timer,
  distanceM: Ruler,
  feelingChange: FaceSmiling,
};

type MeasureRowProps = {
  measure: Measure;
  value: number;
  comparison: Comparison | undefined;
};

/** The comparison runs under the value too, since beside it each sentence would break. */
export function MeasureRow({ measure, value, comparison }: MeasureRowProps) {
  const { t } = useTranslation("diary");
  const lines = comparison ? compareMeasure(measure, value, comparison) : [];

  return (
    <View accessible className={ROW_LAYOUT}>
      <Icon icon={icons[measure]} tone="brand" />
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="strong">{t(`field.${measure}`)}</Text>
          <Text variant="strong">{formatMeasure(measure, value)}</Text>
        </View>
        {lines.length > 0 && (
          <Text variant="caption" tone="muted">
            {lines.join("\n")}
          </Text>
        )}
      </View>
    </View>
  );
}
