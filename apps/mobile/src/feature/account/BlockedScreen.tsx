import Ban from "lucide-react-native/icons/ban";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/Screen";
import { useUserQuery } from "../auth/authQueries";
import { useOpenPage } from "../legal/useOpenPage";
import { ExitRows } from "./ExitRows";

export function BlockedScreen() {
  const { t } = useTranslation("account");
  const userQuery = useUserQuery();
  const openPage = useOpenPage();

  return (
    <Screen refreshes={userQuery}>
      <EmptyState
        tone="danger"
        icon={Ban}
        title={t("blocked.title")}
        text={t("blocked.text")}
      >
        <Button
          label={t("blocked.contact")}
          onPress={() => openPage("/contact")}
        />
      </EmptyState>
      <ExitRows />
    </Screen>
  );
}
