import { t } from "@lednacek/i18n";
import { Alert } from "react-native";

import type { Confirmation } from "../Device";

export function confirm({
  title,
  message,
  confirmLabel,
  cancelLabel = t("device:cancel"),
  destructive,
}: Confirmation): Promise<boolean> {
  return new Promise((resolve) => {
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: destructive ? "destructive" : "default",
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
