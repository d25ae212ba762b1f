import LifeBuoy from "lucide-react-native/icons/life-buoy";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/Screen";

export function CrashScreen({ onRestart }: { onRestart: () => void }) {
  const { t } = useTranslation("account");

  return (
    <Screen
      headerless
      footer={<Button label={t("crash.restart")} onPress={onRestart} />}
    >
      <EmptyState
        icon={LifeBuoy}
        title={t("crash.title")}
        text={t("crash.text")}
      />
    </Screen>
  );
}
