import type { Session } from "@lednacek/types/session";
import { useMemo, useRef, useState } from "react";
import {
  Animated,
  type NativeScrollEvent,
  type ScrollView,
  useWindowDimensions,
} from "react-native";

export const NAME_WIDTH = 140;
export const COLUMN_WIDTH = 48;

// Columns are mounted in batches, with a batch to spare on each side.
const BATCH = 4;

/** The sessions that are mounted, and how many come before them. */
export type MountedColumns = { skipped: number; sessions: Session[] };

/** Scrolls the grid sideways. It opens at its end, where the latest sessions are. */
export function useGridScroll(sessions: Session[]) {
  const inView = Math.ceil(
    (useWindowDimensions().width - NAME_WIDTH) / COLUMN_WIDTH,
  );
  const ref = useRef<ScrollView>(null);
  const contentWidth = useRef(0);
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

  function onContentSizeChange(width: number): void {
    if (width !== contentWidth.current)
      ref.current?.scrollToEnd({ animated: false });
    contentWidth.current = width;
  }

  const skipped = Math.max(0, (batch - 1) * BATCH);
  return {
    offset,
    columns: {
      skipped,
      sessions: sessions.slice(skipped, skipped + inView + 2 * BATCH),
    },
    scrollProps: { ref, onScroll, onContentSizeChange, scrollEventThrottle: 1 },
  };
}
