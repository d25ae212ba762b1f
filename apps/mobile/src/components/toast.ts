import { toast } from "@backpackapp-io/react-native-toast";
import { AccessibilityInfo } from "react-native";

import { problemOf } from "../api/apiProblem";

export function showToast(message: string): void {
  toast(message);
  AccessibilityInfo.announceForAccessibility(message);
}

/** A mutation's `onError`, where no form shows the failure. */
export function showFailure(error: unknown): void {
  showToast(problemOf(error).message);
}
