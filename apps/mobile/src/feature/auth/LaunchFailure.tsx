import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { LoadFailure } from "../../components/LoadFailure";
import { Screen } from "../../components/Screen";
import { useConfirmedSignOut } from "./useConfirmedSignOut";

type LaunchFailureProps = { error: Error; onRetry: () => void };

export function LaunchFailure({ error, onRetry }: LaunchFailureProps) {
  const { t } = useTranslation("auth");
  const { signOut, isSigningOut } = useConfirmedSignOut();

  return (
    <Screen headerless>
      <LoadFailure error={error} onRetry={onRetry}>
        <Button
          saves
          variant="quiet"
          label={t("signOut")}
          loading={isSigningOut}
          onPress={signOut}
        />
      </LoadFailure>
    </Screen>
  );
}
