import { useColorScheme } from "react-native";

import { type Colors, darkColors, lightColors } from "./colors";

/** For what takes no class name: icons, charts, native controls. */
export function useColors(): Colors {
  return useColorScheme() === "dark" ? darkColors : lightColors;
}
