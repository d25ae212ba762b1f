import Unlink from "lucide-react-native/icons/unlink";
import { useTranslation } from "react-i18next";

import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/Screen";

export function DeadInvitation() {
  const { t } = useTranslation("invitation");
  return (
    <Screen>
      <EmptyState
        icon={Unlink}
        tone="muted"
        title={t("page.deadTitle")}
        text={t("page.dead")}
      />
    </Screen>
  );
}
