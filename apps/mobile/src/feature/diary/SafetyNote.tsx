import Check from "lucide-react-native/icons/check";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useTranslation } from "react-i18next";

import { Note } from "../../components/Note";
import { showFailure } from "../../components/toast";
import { useDiaryStatus, useMarkSafetyNoteRead } from "./diaryQueries";

/** Shown until the user has acknowledged it, on any of their phones. */
export function SafetyNote() {
  const { t } = useTranslation(["diary", "activity"]);
  const markRead = useMarkSafetyNoteRead();
  const status = useDiaryStatus().data;
  if (!status || status.safetyNoteRead) return null;

  return (
    <Note
      tone="brand"
      icon={LifeBuoy}
      title={t("safety.title")}
      text={t("activity:detail.safety")}
      action={{
        label: t("safety.acknowledge"),
        icon: Check,
        saves: true,
        loading: markRead.isPending,
        onPress: () => markRead.mutate(undefined, { onError: showFailure }),
      }}
    />
  );
}
