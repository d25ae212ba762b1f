import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Note } from "../../components/Note";
import { useDevice } from "../../device/DeviceContext";

type WritingOutcomeProps = {
  outcome: "added" | "denied" | "noCalendar" | "failed";
};

export function WritingOutcome({ outcome }: WritingOutcomeProps) {
  const { t } = useTranslation(["calendar", "common"]);
  const { openSettings } = useDevice().links;
  const isAdded = outcome === "added";
  const settings = { label: t("common:openSettings"), onPress: openSettings };

  return (
    <View role="alert" aria-live="polite">
      <Note
        tone={isAdded ? "success" : "attention"}
        icon={isAdded ? CircleCheck : CircleAlert}
        text={t(`phone.${outcome}`)}
        action={outcome === "denied" ? settings : undefined}
      />
    </View>
  );
}
