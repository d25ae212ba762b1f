import { lightColors } from "@lednacek/brand/colors";
import Svg, { Path } from "react-native-svg";
import { toQR } from "toqr";

// Level M, which survives some glare on a screen. The library does not export its names.
const MEDIUM_ERROR_CORRECTION = 0;

/** Draws only the dark squares, so it needs a white ground with a margin. */
export function QrCode({ text, size }: { text: string; size: number }) {
  const cells = toQR(text, MEDIUM_ERROR_CORRECTION);
  const side = Math.sqrt(cells.length);
  const squares = Array.from(cells, (isDark, index) =>
    isDark ? `M${index % side} ${Math.floor(index / side)}h1v1h-1z` : "",
  );

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
      <Path d={squares.join("")} fill={lightColors.ink} />
    </Svg>
  );
}
