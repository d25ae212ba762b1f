import { isTooYoung, needsGuardian } from "@lednacek/domain/age";
import type { Newcomer } from "@lednacek/types/auth";
import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useToday } from "../../api/useToday";
import { DateField } from "../../components/form/DateField";
import { EmailField } from "../../components/form/EmailField";

/** The date has no preset and its hint names no age, so nothing suggests what to answer. */
export function AgeFields({ onSubmit }: { onSubmit: () => void }) {
  const { t } = useTranslation("auth");
  const form = useFormContext<Newcomer, unknown>();
  const birthDate = useWatch({ control: form.control, name: "birthDate" });
  const today = useToday();
  const asksForGuardian =
    Boolean(birthDate) &&
    needsGuardian(birthDate, today) &&
    !isTooYoung(birthDate, today);

  return (
    <>
      <DateField
        form={form}
        name="birthDate"
        label={t("register.birthDate")}
        hint={t("register.birthDateHint")}
        max={today}
        yearFirst
      />
      {asksForGuardian && (
        <EmailField
          form={form}
          name="guardianContact"
          label={t("register.guardianContact")}
          hint={t("register.guardianContactHint")}
          autoComplete="off"
          returnKeyType="go"
          onSubmitEditing={onSubmit}
        />
      )}
    </>
  );
}
