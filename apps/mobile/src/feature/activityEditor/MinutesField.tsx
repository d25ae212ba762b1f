import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  TextField,
  type TextFieldProps,
} from "../../components/form/TextField";

export function MinutesField<Values extends FieldValues, Output>(
  props: TextFieldProps<Values, Output>,
) {
  const { t } = useTranslation("activity");
  return (
    <TextField
      unit={t("editor.minutes")}
      inputMode="numeric"
      selectTextOnFocus
      {...props}
    />
  );
}
