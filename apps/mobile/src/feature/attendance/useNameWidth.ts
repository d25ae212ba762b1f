import { useWindowDimensions } from "react-native";

const NAME_WIDTH = 148;

/** Names grow no more than this with the phone's type, so that some sessions stay in view. */
export const MAX_NAME_SCALE = 1.25;

/** The width of the grid's first column. */
export function useNameWidth(): number {
  const { fontScale } = useWindowDimensions();
  return Math.round(NAME_WIDTH * Math.min(fontScale, MAX_NAME_SCALE));
}
