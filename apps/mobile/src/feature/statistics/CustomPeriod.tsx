import { shiftDate } from "@lednacek/domain/calendarDate";
import { kindOfPeriod, winterOf } from "@lednacek/domain/period";
import { EARLIEST_ENTRY_DATE } from "@lednacek/types/diary";
import Snowflake from "lucide-react-native/icons/snowflake";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "../../components/Chip";
import { DateRangeInput } from "../../components/form/DateRangeInput";
import type { Period } from "./usePeriod";

export function CustomPeriod({ period }: { period: Period }) {
  const { t } = useTranslation("statistics");
  const { range, setRange, today } = period;

  return (
    <>
      <DateRangeInput
        value={range}
        onChange={setRange}
        min={EARLIEST_ENTRY_DATE}
        max={shiftDate(today, 1, "year")}
      />
      <View className="flex-row">
        <Chip
          role="radio"
          icon={Snowflake}
          label={t("period.winter")}
          selected={kindOfPeriod(range) === "winter"}
          onPress={() => setRange(winterOf(today))}
        />
      </View>
    </>
  );
}
