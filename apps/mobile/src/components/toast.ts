import { toast } from "@backpackapp-io/react-native-toast";
import { AccessibilityInfo } from "react-native";

import { problemOf } from "../api/apiProblem";

/** It takes the place of the toast before it. */
export function showToast(message: string): void {
  toast.remove();
  toast(message);
  AccessibilityInfo.announceForAccessibility(message);
}

/** A mutation's `onError`, where no form shows the failure. */
export function showFailure(error: unknown): void {
  showToast(problemOf(error).message);
}
