import { type Colors, darkColors, lightColors } from "@lednacek/brand/colors";
import { useColorScheme } from "react-native";

/** For what takes no class name: icons, charts, native controls. */
export function useColors(): Colors {
  return useColorScheme() === "dark" ? darkColors : lightColors;
}
