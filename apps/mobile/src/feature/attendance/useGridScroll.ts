import type { Session } from "@lednacek/types/session";
import { useEffect, useMemo, useRef, useState } from "react";
import {
  Animated,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type ScrollView,
  useWindowDimensions,
} from "react-native";

import { useNameWidth } from "./useNameWidth";

export const COLUMN_WIDTH = 48;

// Columns are mounted in batches, with a batch to spare on each side.
const BATCH = 4;

/** The sessions that are mounted, and how many come before them. */
export type MountedColumns = { skipped: number; sessions: Session[] };

/** Scrolls the grid sideways. It opens at its end, where the latest sessions are. */
export function useGridScroll(sessions: Session[]) {
  const nameWidth = useNameWidth();
  const inView = Math.ceil(
    (useWindowDimensions().width - nameWidth) / COLUMN_WIDTH,
  );
  const ref = useRef<ScrollView>(null);
  const contentWidth = nameWidth + sessions.length * COLUMN_WIDTH;
  const [viewWidth, setViewWidth] = useState(0);
  const [offset] = useState(() => new Animated.Value(0));
  const [batch, setBatch] = useState(
    Math.round((sessions.length - inView) / BATCH),
  );

  const onScroll = useMemo(
    () =>
      Animated.event<NativeScrollEvent>(
        [{ nativeEvent: { contentOffset: { x: offset } } }],
        {
          useNativeDriver: true,
          listener: ({ nativeEvent }) =>
            setBatch(
              Math.round(nativeEvent.contentOffset.x / COLUMN_WIDTH / BATCH),
            ),
        },
      ),
    [offset],
  );

  useEffect(() => {
    if (viewWidth === 0) return;
    const end = Math.max(0, contentWidth - viewWidth);
    ref.current?.scrollTo({ x: end, animated: false });
    // A phone may connect `onScroll` only after this jump, which would leave the names behind.
    offset.setValue(end);
  }, [contentWidth, viewWidth, offset]);

  const onLayout = ({ nativeEvent }: LayoutChangeEvent) =>
    setViewWidth(nativeEvent.layout.width);

  const skipped = Math.max(0, (batch - 1) * BATCH);
  return {
    contentWidth,
    offset,
    columns: {
      skipped,
      sessions: sessions.slice(skipped, skipped + inView + 2 * BATCH),
    },
    scrollProps: { ref, onScroll, onLayout, scrollEventThrottle: 1 },
  };
}
