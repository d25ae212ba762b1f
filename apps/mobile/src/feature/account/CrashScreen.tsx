import { useQueryClient } from "@tanstack/react-query";
import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/Screen";

export function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation("account");
  const queryClient = useQueryClient();

  function restart(): void {
    // The data that a screen crashed on would crash it again.
    queryClient.removeQueries({ type: "inactive" });
    onRestart();
  }

  return (
    <Screen
      headerless
      footer={<Button label={t("crash.restart")} onPress={restart} />}
    >
      <EmptyState
        icon={LifeBuoy}
        title={t("crash.title")}
        text={t("crash.text")}
      />
    </Screen>
  );
}
