import BellRing from "lucide-react-native/icons/bell-ring";
import { useTranslation } from "react-i18next";

import { Note } from "../../components/Note";
import { useAskPushPermission, usePushPermission } from "./pushQueries";

/** For a member who joined on another phone, so that this one has never asked. */
export function PushOffer() {
  const { t } = useTranslation("notification");
  const askPermission = useAskPushPermission();
  if (usePushPermission() !== "undetermined") return null;

  return (
    <Note
      tone="brand"
      icon={BellRing}
      text={t("offer.text")}
      action={{ label: t("offer.allow"), onPress: askPermission }}
    />
  );
}
