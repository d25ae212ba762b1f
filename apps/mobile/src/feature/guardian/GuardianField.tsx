import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { EmailField } from "../../components/form/EmailField";
import type { TextFieldProps } from "../../components/form/TextField";

export function GuardianField<Values extends FieldValues, Output>(
  props: Omit<TextFieldProps<Values, Output>, "label">,
) {
  const { t } = useTranslation("auth");

  return (
    <EmailField
      label={t("register.guardianContact")}
      hint={t("register.guardianContactHint")}
      // The phone would offer the child's own address.
      autoComplete="off"
      returnKeyType="send"
      {...props}
    />
  );
}
