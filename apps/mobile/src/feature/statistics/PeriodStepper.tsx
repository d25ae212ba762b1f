import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "../../components/IconButton";
import { Text } from "../../components/Text";
import { periodTitle } from "./figureText";
import type { Period } from "./usePeriod";

export function PeriodStepper({ period }: { period: Period }) {
  const { t } = useTranslation("statistics");

  return (
    <View className="-mx-2 -my-1 flex-row items-center">
      <IconButton
        icon={ChevronLeft}
        label={t("period.previous")}
        disabled={!period.hasPrevious}
        onPress={() => period.setRange(period.previous)}
      />
      <Text
        role="heading"
        aria-live="polite"
        variant="heading"
        className="flex-1 text-center"
      >
        {periodTitle(period.range)}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t("period.next")}
        disabled={!period.hasNext}
        onPress={() => period.setRange(period.next)}
      />
    </View>
  );
}
