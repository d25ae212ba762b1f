import { useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";

/** A covered screen stays mounted, and must not keep the status bar light. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
