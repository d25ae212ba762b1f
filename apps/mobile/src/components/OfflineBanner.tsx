import WifiOff from "lucide-react-native/icons/wifi-off";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useOnline } from "../api/useOnline";
import { Note } from "./Note";

export function OfflineBanner() {
  const { t } = useTranslation();
  const isOnline = useOnline();
  if (isOnline) return null;

  return (
    <View accessible role="alert" aria-live="polite" className="px-4 py-2">
      <Note
        tone="attention"
        icon={WifiOff}
        title={t("offline.title")}
        text={t("offline.text")}
      />
    </View>
  );
}
