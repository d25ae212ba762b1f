import { ACTIVITY_KINDS } from "@lednacek/domain/vocabulary";
import { MAX_DESCRIPTION_LENGTH } from "@lednacek/types/activity";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "../../components/form/ChoiceField";
import { TextField } from "../../components/form/TextField";
import type { ActivityForm } from "./useActivityForm";

export function BasicFields({ form }: { form: ActivityForm }) {
  const { t } = useTranslation("activity");
  const kind = useWatch({ control: form.control, name: "kind" });
  // A refused label stays in sight, or the form could not be put right.
  const showsLabel = kind === "other" || "kindLabel" in form.formState.errors;

  return (
    <>
      <TextField
        form={form}
        name="name"
        label={t("editor.name")}
        placeholder={t("editor.namePlaceholder")}
        next={showsLabel ? "kindLabel" : "description"}
      />
      <ChoiceField
        form={form}
        name="kind"
        label={t("editor.kind")}
        options={ACTIVITY_KINDS.map((value) => ({
          value,
          label: t(`kind.${value}`),
        }))}
      />
      {showsLabel && (
        <TextField
          form={form}
          name="kindLabel"
          label={t("editor.kindLabel")}
          placeholder={t("editor.kindLabelPlaceholder")}
          next="description"
        />
      )}
      <TextField
        form={form}
        name="description"
        label={t("editor.description")}
        placeholder={t("editor.descriptionPlaceholder")}
        counter={MAX_DESCRIPTION_LENGTH}
        multiline
      />
    </>
  );
}
