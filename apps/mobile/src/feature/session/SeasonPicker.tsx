import type { DateRange } from "@lednacek/domain/calendarDate";
import { t } from "@lednacek/i18n";
import { formatDateRange, formatSeason } from "@lednacek/i18n/formatDate";
import type { Season, SeasonChoice } from "@lednacek/types/session";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { View } from "react-native";

import { Chip } from "../../components/Chip";
import { useMenu } from "../../components/MenuContext";
import { Text } from "../../components/Text";

export function datesOf({ startDate, endDate }: Season): DateRange {
  return { from: startDate, to: endDate };
}

function nameOf(season: Season): string {
  return t("session:season", { name: formatSeason(datesOf(season)) });
}

type SeasonPickerProps = {
  choice: SeasonChoice;
  /** A few words about the chosen season, at the right. */
  remark?: string;
  onChange: (season: Season) => void;
};

export function SeasonPicker({
  choice: { season, seasons },
  remark,
  onChange,
}: SeasonPickerProps) {
  const showMenu = useMenu();
  const actions = [...seasons].reverse().map((option) => ({
    label: nameOf(option),
    description: formatDateRange(datesOf(option)),
    selected: option.id === season.id,
    onPress: () => onChange(option),
  }));

  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
      {seasons.length === 1 ? (
        <Text variant="strong">{nameOf(season)}</Text>
      ) : (
        <Chip
          role="button"
          label={nameOf(season)}
          trailingIcon={ChevronDown}
          onPress={() => showMenu({ title: t("session:pickSeason"), actions })}
        />
      )}
      {remark && (
        <Text
          variant="caption"
          tone="muted"
          className="min-w-28 flex-1 text-right"
        >
          {remark}
        </Text>
      )}
    </View>
  );
}
