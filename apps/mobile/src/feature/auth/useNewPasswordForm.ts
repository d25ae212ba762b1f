import { zodResolver } from "@hookform/resolvers/zod";
import { passwordResetSchema } from "@lednacek/types/auth";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useLeaveGuard } from "../../components/form/useLeaveGuard";
import { useSubmit } from "../../components/form/useSubmit";
import { showFailure, showToast } from "../../components/toast";
import { useResetPassword, useSendResetCode } from "./authQueries";

export function useNewPasswordForm(email: string) {
  const { t } = useTranslation("auth");
  const reset = useResetPassword();
  const sendCode = useSendResetCode();
  const form = useForm({
    resolver: zodResolver(passwordResetSchema),
    defaultValues: { email, code: "", password: "" },
  });
  useLeaveGuard(form);

  function resend(): void {
    sendCode.mutate(email, {
      onSuccess() {
        form.resetField("code");
        showToast(t("reset.resent"));
      },
      onError: showFailure,
    });
  }

  return {
    form,
    submission: useSubmit(form, reset.mutateAsync, { isShort: true }),
    resend,
    isResending: sendCode.isPending,
  };
}
