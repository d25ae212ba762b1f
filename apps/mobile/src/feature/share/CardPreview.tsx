import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { cardSize, type ImageFormat } from "./card/cardMetrics";

const SCREEN_EDGES = 32;
/** The header, the three rows of choices and the buttons. */
const ROOM_FOR_CONTROLS = 340;
const MIN_HEIGHT = 260;

type CardPreviewProps = {
  format: ImageFormat;
  description: string;
  children: ReactNode;
};

/** Shrinks the card for the eye only. What is captured keeps its full size and square corners. */
export function CardPreview({
  format,
  description,
  children,
}: CardPreviewProps) {
  const window = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const card = cardSize(format);
  const freeHeight = window.height - top - bottom - ROOM_FOR_CONTROLS;
  const maxHeight = Math.max(freeHeight, MIN_HEIGHT);
  const scale = Math.min(
    (window.width - SCREEN_EDGES) / card.width,
    maxHeight / card.height,
  );

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      className="self-center overflow-hidden rounded-card"
      style={{ width: card.width * scale, height: card.height * scale }}
    >
      <View
        collapsable={false}
        style={{ ...card, transformOrigin: "top left", transform: [{ scale }] }}
      >
        {children}
      </View>
    </View>
  );
}
