import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";

import { ChipGroup } from "../../components/ChipGroup";
import { HeaderButtons } from "../../components/HeaderButtons";
import { IconButton } from "../../components/IconButton";
import { QueryState } from "../../components/QueryState";
import { Screen } from "../../components/Screen";
import { Segmented } from "../../components/Segmented";
import { Stepper } from "../../components/Stepper";
import type { ScreenProps } from "../../navigation/routes";
import { entryTypeOptions } from "../diary/entryTypes";
import { CustomPeriod } from "./CustomPeriod";
import { periodTitle } from "./figureText";
import { PeriodReport } from "./PeriodReport";
import { PERIOD_CHOICES } from "./usePeriod";
import { useStatisticsView } from "./useStatisticsView";

export function StatisticsScreen({
  route,
  navigation,
}: ScreenProps<"Statistics">) {
  const { t } = useTranslation("statistics");
  const view = useStatisticsView(route.params.type, route.params.date);
  const { type, period, current } = view;

  return (
    <Screen refreshes={current}>
      <HeaderButtons>
        <IconButton
          icon={Share}
          label={t("share")}
          disabled={!current.data?.count}
          onPress={() =>
            navigation.navigate("ShareImage", { type, range: period.range })
          }
        />
      </HeaderButtons>
      <Segmented
        label={t("period.label")}
        options={PERIOD_CHOICES.map((value) => ({
          value,
          label: t(`period.${value}`),
        }))}
        value={period.choice}
        onChange={period.choose}
      />
      <ChipGroup
        label={t("type")}
        options={entryTypeOptions}
        value={type}
        onChange={view.setType}
      />
      {period.choice === "custom" && <CustomPeriod period={period} />}
      <Stepper
        title={periodTitle(period.range)}
        previous={{
          label: t("period.previous"),
          disabled: !period.hasPrevious,
          onPress: () => period.setRange(period.previous),
        }}
        next={{
          label: t("period.next"),
          disabled: !period.hasNext,
          onPress: () => period.setRange(period.next),
        }}
      />
      <QueryState query={current}>
        {(statistics) => (
          <PeriodReport
            key={`${type} ${statistics.from} ${statistics.to}`}
            statistics={statistics}
            view={view}
          />
        )}
      </QueryState>
    </Screen>
  );
}
