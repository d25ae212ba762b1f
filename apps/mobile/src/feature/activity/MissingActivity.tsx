import { StackActions, useNavigation } from "@react-navigation/native";
import Unlink from "lucide-react-native/icons/unlink";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { EmptyState } from "../../components/EmptyState";
import { Screen } from "../../components/Screen";

export function MissingActivity({ wasInvited }: { wasInvited: boolean }) {
  const { t } = useTranslation(["activity", "invitation", "discover"]);
  const navigation = useNavigation();

  return (
    <Screen>
      <EmptyState
        icon={Unlink}
        tone="muted"
        title={t(wasInvited ? "invitation:page.deadTitle" : "missing.title")}
        text={t(wasInvited ? "invitation:page.dead" : "missing.text")}
      >
        <Button
          variant="secondary"
          label={t("discover:title")}
          onPress={() => navigation.dispatch(StackActions.popTo("Discover"))}
        />
      </EmptyState>
    </Screen>
  );
}
