import { zodResolver } from "@hookform/resolvers/zod";
import {
  cancellationSchema,
  MAX_CANCEL_REASON_LENGTH,
} from "@lednacek/types/sessionChanges";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormSheet } from "../../components/form/FormSheet";
import { SubmitButton } from "../../components/form/SubmitButton";
import { TextField } from "../../components/form/TextField";
import { useSubmit } from "../../components/form/useSubmit";
import { Text } from "../../components/Text";
import { useCancelSession } from "./sessionQueries";

type CancelSheetProps = {
  sessionId: string;
  hasStarted: boolean;
  onClose: () => void;
};

export function CancelSheet({
  sessionId,
  hasStarted,
  onClose,
}: CancelSheetProps) {
  const { t } = useTranslation("session");
  const cancel = useCancelSession(sessionId);
  const form = useForm({
    resolver: zodResolver(cancellationSchema),
    defaultValues: { reason: "" },
  });
  const submission = useSubmit(
    form,
    (cancellation) => cancel.mutateAsync(cancellation).then(onClose),
    { isShort: true },
  );

  return (
    <FormSheet form={form} title={t("detail.cancel")} onClose={onClose}>
      <Text tone="muted">
        {t(hasStarted ? "cancellation.past" : "cancellation.future")}
      </Text>
      <TextField
        autoFocus
        form={form}
        name="reason"
        label={t("cancellation.reason")}
        placeholder={t("cancellation.placeholder")}
        counter={MAX_CANCEL_REASON_LENGTH}
        returnKeyType="done"
      />
      <SubmitButton
        variant="danger"
        label={t("detail.cancel")}
        submission={submission}
      />
    </FormSheet>
  );
}
