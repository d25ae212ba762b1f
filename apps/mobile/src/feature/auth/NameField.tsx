import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  TextField,
  type TextFieldProps,
} from "../../components/form/TextField";

export function NameField<Values extends FieldValues, Output>(
  props: Omit<TextFieldProps<Values, Output>, "label">,
) {
  const { t } = useTranslation("auth");

  return (
    <TextField
      label={t("register.name")}
      hint={t("register.nameHint")}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}
