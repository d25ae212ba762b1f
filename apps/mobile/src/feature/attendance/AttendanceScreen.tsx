import Download from "lucide-react-native/icons/download";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { HeaderButtons } from "../../components/HeaderButtons";
import { IconButton } from "../../components/IconButton";
import { showableData } from "../../components/QueryState";
import { ScreenFrame, useBottomInset } from "../../components/ScreenFrame";
import { Segmented } from "../../components/Segmented";
import type { ScreenProps } from "../../navigation/routes";
import { Grid } from "./Grid";
import { GridRangePicker } from "./GridRangePicker";
import { NoGrid } from "./NoGrid";
import { PERIOD_KINDS, useAttendance } from "./useAttendance";

export function AttendanceScreen({
  route,
  navigation,
}: ScreenProps<"Attendance">) {
  const { t } = useTranslation("attendance");
  const { activityId } = route.params;
  const bottomInset = useBottomInset();
  const attendance = useAttendance(activityId);
  const grid = showableData(attendance.query);

  return (
    <ScreenFrame>
      <HeaderButtons>
        <IconButton
          saves
          icon={Download}
          label={t("export")}
          disabled={!attendance.canShare}
          onPress={attendance.shareCsv}
        />
      </HeaderButtons>
      <View
        className="flex-1 gap-3 px-4 pb-3 pt-2"
        style={{ marginBottom: bottomInset }}
      >
        <Segmented
          label={t("period.label")}
          options={PERIOD_KINDS.map((kind) => ({
            value: kind,
            label: t(`period.${kind}`),
          }))}
          value={attendance.period.kind}
          onChange={attendance.setKind}
        />
        <GridRangePicker attendance={attendance} />
        {grid && grid.sessions.length > 0 ? (
          <Grid
            key={`${grid.range.from} ${grid.range.to}`}
            grid={grid}
            refreshes={attendance.query}
            onOpen={({ id }) =>
              navigation.navigate("Session", { sessionId: id })
            }
          />
        ) : (
          <NoGrid query={attendance.query} />
        )}
      </View>
    </ScreenFrame>
  );
}
