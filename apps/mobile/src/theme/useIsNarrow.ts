import { useWindowDimensions } from "react-native";

const ROOMY_WIDTH = 360;

/** True on a small phone, and on any phone whose large type leaves as little room. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < ROOMY_WIDTH;
}
