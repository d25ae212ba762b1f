import type { User } from "@lednacek/types/user";
import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/Button";
import { showFailure, showToast } from "../../components/toast";
import { useResendGuardianRequest } from "../account/accountQueries";

export function RequestButtons({ user }: { user: User }) {
  const { t } = useTranslation("guardian");
  const navigation = useNavigation();
  const request = useResendGuardianRequest();

  function resend(): void {
    request.mutate(undefined, {
      onSuccess: () => showToast(t("pending.sent")),
      onError: showFailure,
    });
  }

  return (
    <>
      <Button
        saves
        label={t("pending.resend")}
        loading={request.isPending}
        onPress={resend}
      />
      {!user.guardianFixed && (
        <Button
          variant="quiet"
          label={t("pending.correct")}
          onPress={() => navigation.navigate("GuardianContact")}
        />
      )}
    </>
  );
}
