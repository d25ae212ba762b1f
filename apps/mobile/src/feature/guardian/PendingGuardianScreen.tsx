import CalendarX from "lucide-react-native/icons/calendar-x";
import CircleUserRound from "lucide-react-native/icons/circle-user-round";
import Hourglass from "lucide-react-native/icons/hourglass";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../components/EmptyState";
import { HeaderButtons } from "../../components/HeaderButtons";
import { IconButton } from "../../components/IconButton";
import { Note } from "../../components/Note";
import { Screen } from "../../components/Screen";
import type { ScreenProps } from "../../navigation/routes";
import { useUserQuery } from "../auth/authQueries";
import { GuardianCard } from "./GuardianCard";
import { RequestButtons } from "./RequestButtons";

// The parent often sits beside the child, and both watch for the app to open.
const CHECK_EVERY_MS = 3000;

const icons = {
  waiting: Hourglass,
  expired: CalendarX,
  declined: LockKeyhole,
  withdrawn: LockKeyhole,
};

export function PendingGuardianScreen({
  navigation,
}: ScreenProps<"PendingGuardian">) {
  const { t } = useTranslation(["guardian", "common"]);
  const userQuery = useUserQuery({ refetchInterval: CHECK_EVERY_MS });
  const user = userQuery.data;
  // The navigator is about to take this screen away.
  if (!user?.guardianState || user.guardianState === "approved") return null;
  const state = user.guardianLinkExpired ? "expired" : user.guardianState;

  return (
    <Screen refreshes={userQuery} footer={<RequestButtons user={user} />}>
      <HeaderButtons>
        <IconButton
          icon={CircleUserRound}
          label={t("common:tabs.profile")}
          onPress={() => navigation.navigate("Settings")}
        />
      </HeaderButtons>
      <EmptyState
        compact
        icon={icons[state]}
        title={t(`pending.${state}.title`)}
        text={t(`pending.${state}.text`)}
      />
      <GuardianCard user={user} />
      {state === "waiting" && <Note text={t("pending.tip")} />}
    </Screen>
  );
}
