import { ACTIVITY_DEFAULTS, radiusSchema } from "@lednacek/types/activity";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { NumberField } from "../../components/form/NumberField";
import { TextField } from "../../components/form/TextField";
import { PinField } from "../place/PinField";
import type { ActivityForm } from "./useActivityForm";

// The map keeps a sensible circle while the radius is half typed.
const drawnRadius = radiusSchema.catch(ACTIVITY_DEFAULTS.radiusM);

export function PlaceFields({ form }: { form: ActivityForm }) {
  const { t } = useTranslation("activity");
  const typedRadius = useWatch({ control: form.control, name: "radiusM" });

  return (
    <>
      <TextField
        form={form}
        name="placeName"
        label={t("editor.placeName")}
        placeholder={t("editor.placeNamePlaceholder")}
        returnKeyType="done"
      />
      <PinField
        form={form}
        name="pin"
        radiusM={drawnRadius.parse(typedRadius)}
      />
      <NumberField
        form={form}
        name="radiusM"
        label={t("editor.radius")}
        hint={t("editor.radiusHint")}
        unit="metres"
      />
    </>
  );
}
