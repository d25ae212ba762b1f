import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useToday } from "../../api/useToday";
import { DateField } from "../../components/form/DateField";
import type { FieldProps } from "../../components/form/form";

/** The date has no preset and its hint names no age, so nothing suggests what to answer. */
export function BirthDateField<Values extends FieldValues, Output>(
  props: Omit<FieldProps<Values, Output>, "label">,
) {
  const { t } = useTranslation("auth");
  const today = useToday();

  return (
    <DateField
      label={t("register.birthDate")}
      hint={t("register.birthDateHint")}
      max={today}
      yearFirst
      {...props}
    />
  );
}
