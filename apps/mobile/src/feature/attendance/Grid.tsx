import { datePart } from "@lednacek/domain/calendarDate";
import type { AttendanceGrid } from "@lednacek/types/attendance";
import type { Session } from "@lednacek/types/session";
import { FlashList } from "@shopify/flash-list";
import { Animated, View } from "react-native";

import { Card } from "../../components/Card";
import type { Loadable } from "../../components/QueryState";
import { useRefreshControl } from "../../components/useRefreshControl";
import { GridDates } from "./GridDates";
import { GridLegend } from "./GridLegend";
import { GridMember } from "./GridMember";
import { useGridScroll } from "./useGridScroll";

type GridProps = {
  grid: AttendanceGrid;
  refreshes: Loadable<unknown> & { isRefetching: boolean };
  onOpen: (session: Session) => void;
};

function hasTwoInOneDay(sessions: Session[]): boolean {
  const days = new Set(sessions.map(({ startsAt }) => datePart(startsAt)));
  return days.size < sessions.length;
}

export function Grid({
  grid: { sessions, rows },
  refreshes,
  onOpen,
}: GridProps) {
  const refreshControl = useRefreshControl(refreshes);
  const { scrollProps, contentWidth, ...position } = useGridScroll(sessions);

  return (
    <>
      <Card variant="flush" className="flex-1">
        <Animated.ScrollView
          horizontal
          persistentScrollbar
          bounces={false}
          overScrollMode="never"
          contentContainerStyle={{ flexGrow: 1 }}
          {...scrollProps}
        >
          <View className="grow" style={{ width: contentWidth }}>
            <GridDates
              memberCount={rows.length}
              showsTimes={hasTwoInOneDay(sessions)}
              isReloading={refreshes.isRefetching}
              onOpen={onOpen}
              {...position}
            />
            <FlashList
              data={rows}
              keyExtractor={(row) => row.userId}
              renderItem={({ item }) => <GridMember row={item} {...position} />}
              refreshControl={refreshControl}
            />
          </View>
        </Animated.ScrollView>
      </Card>
      <GridLegend />
    </>
  );
}
