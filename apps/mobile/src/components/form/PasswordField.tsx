import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { IconButton } from "../IconButton";
import { TextField, type TextFieldProps } from "./TextField";

type PasswordFieldProps<Values extends FieldValues, Output> = TextFieldProps<
  Values,
  Output
> & {
  autoComplete: "current-password" | "new-password";
};

export function PasswordField<Values extends FieldValues, Output>(
  props: PasswordFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);

  return (
    <TextField
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isShown ? EyeOff : Eye}
          tone="muted"
          label={t(isShown ? "form.hidePassword" : "form.showPassword")}
          onPress={() => setIsShown(!isShown)}
        />
      }
      {...props}
    />
  );
}
