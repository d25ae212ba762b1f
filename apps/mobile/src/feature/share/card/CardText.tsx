import { Text } from "react-native";

import { fonts } from "../../../theme/fonts";
import { cardColors } from "./cardColors";
import { points } from "./cardMetrics";

type CardTextProps = {
  size: number;
  weight?: keyof typeof fonts;
  tone?: "ink" | "muted";
  lines?: number;
  children: string;
};

export function CardText({
  size,
  weight = "regular",
  tone = "ink",
  lines = 1,
  children,
}: CardTextProps) {
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={lines}
      style={{
        flexShrink: 1,
        color: cardColors[tone],
        fontFamily: fonts[weight],
        fontSize: points(size),
        lineHeight: points(Math.round(size * 1.25)),
      }}
    >
      {children}
    </Text>
  );
}
