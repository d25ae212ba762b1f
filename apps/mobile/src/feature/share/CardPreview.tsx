import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";

import { cardSize, type ImageFormat } from "./card/cardMetrics";

const SCREEN_EDGES = 32;
const ROOM_FOR_CONTROLS = 380;
const MIN_HEIGHT = 280;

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
  const card = cardSize(format);
  const maxHeight = Math.max(window.height - ROOM_FOR_CONTROLS, MIN_HEIGHT);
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
