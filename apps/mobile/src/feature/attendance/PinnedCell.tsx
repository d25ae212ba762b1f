import type { ReactNode } from "react";
import { Animated, View } from "react-native";

import { useNameWidth } from "./useNameWidth";

type PinnedCellProps = { offset: Animated.Value; children: ReactNode };

/** A row's first cell. It moves right by as much as the grid has scrolled, and so stays in view. */
export function PinnedCell({ offset, children }: PinnedCellProps) {
  const width = useNameWidth();

  return (
    <Animated.View
      style={{
        width,
        zIndex: 1,
        transform: [{ translateX: offset }],
      }}
    >
      <View className="grow justify-center border-r border-line bg-surface py-1 pl-3 pr-2.5">
        {children}
      </View>
    </Animated.View>
  );
}
