import { useState } from "react";
import { View, type ViewProps } from "react-native";

import { cardColors } from "./cardColors";
import { points } from "./cardMetrics";
import { Gradient } from "./Gradient";

const FADE_HEIGHT = 56;
const color = cardColors.bottom;

/** Fades in above its children, and behind them is dark enough for white text on a photo of snow. */
export function Shade({
  style,
  children,
}: Pick<ViewProps, "style" | "children">) {
  const [height, setHeight] = useState(0);
  const textStart = height > 0 ? points(FADE_HEIGHT) / height : 0.3;
  const stops = [
    { offset: 0, color, opacity: 0 },
    { offset: textStart * 0.3, color, opacity: 0.12 },
    { offset: textStart * 0.75, color, opacity: 0.58 },
    { offset: textStart, color, opacity: 0.72 },
    { offset: 1, color },
  ];

  return (
    <View
      style={[style, { paddingTop: points(FADE_HEIGHT) }]}
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
    >
      <Gradient stops={stops} />
      {children}
    </View>
  );
}
