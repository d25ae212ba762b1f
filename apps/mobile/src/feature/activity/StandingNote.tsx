import type { Activity } from "@lednacek/types/activity";
import Archive from "lucide-react-native/icons/archive";
import Hourglass from "lucide-react-native/icons/hourglass";
import UserX from "lucide-react-native/icons/user-x";
import { useTranslation } from "react-i18next";

import { Note } from "../../components/Note";

const looks = {
  archived: { tone: "muted", icon: Archive },
  pending: { tone: "brand", icon: Hourglass },
  rejected: { tone: "muted", icon: UserX },
  removed: { tone: "muted", icon: UserX },
} as const;

/** Says why the user cannot take part, where that was not their own choice. */
export function StandingNote({ activity }: { activity: Activity }) {
  const { t } = useTranslation("activity");
  const reason = activity.archived ? "archived" : activity.membership?.state;
  if (!reason || reason === "active" || reason === "left") return null;

  return (
    <Note
      {...looks[reason]}
      title={t(`standing.${reason}.title`)}
      text={t(`standing.${reason}.text`)}
    />
  );
}
