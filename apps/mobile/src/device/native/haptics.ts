import {
  NotificationFeedbackType,
  notificationAsync,
  selectionAsync,
} from "expo-haptics";

import type { Device } from "../Device";

// A phone that cannot vibrate is no fault.
function ignoreFailure() {}

export const haptics: Device["haptics"] = {
  success() {
    notificationAsync(NotificationFeedbackType.Success).catch(ignoreFailure);
  },
  warning() {
    notificationAsync(NotificationFeedbackType.Warning).catch(ignoreFailure);
  },
  selection() {
    selectionAsync().catch(ignoreFailure);
  },
};
