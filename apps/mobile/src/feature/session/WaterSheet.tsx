import { zodResolver } from "@hookform/resolvers/zod";
import { formatNumber } from "@lednacek/i18n/formatNumber";
import type { SessionDetail } from "@lednacek/types/session";
import { waterReadingSchema } from "@lednacek/types/sessionChanges";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { FormSheet } from "../../components/form/FormSheet";
import { SubmitButton } from "../../components/form/SubmitButton";
import { TemperatureField } from "../../components/form/TemperatureField";
import { useSubmit } from "../../components/form/useSubmit";
import { useSaveWaterReading } from "./sessionQueries";

type WaterSheetProps = { session: SessionDetail; onClose: () => void };

export function WaterSheet({
  session: { id, waterC },
  onClose,
}: WaterSheetProps) {
  const { t } = useTranslation("session");
  const save = useSaveWaterReading(id);
  const form = useForm({
    resolver: zodResolver(waterReadingSchema),
    defaultValues: { waterC: waterC === null ? "" : formatNumber(waterC, 1) },
  });
  const submission = useSubmit(
    form,
    (reading) => save.mutateAsync(reading).then(onClose),
    { isShort: true },
  );

  return (
    <FormSheet form={form} title={t("water.title")} onClose={onClose}>
      <TemperatureField
        autoFocus
        form={form}
        name="waterC"
        label={t("water.label")}
        hint={t("water.hint")}
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t("water.save")} submission={submission} />
    </FormSheet>
  );
}
