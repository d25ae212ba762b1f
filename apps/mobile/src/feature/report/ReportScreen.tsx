import { REPORT_REASONS } from "@lednacek/domain/vocabulary";
import { REPORT_DETAILS_LENGTH } from "@lednacek/types/report";
import LockKeyhole from "lucide-react-native/icons/lock-keyhole";
import Phone from "lucide-react-native/icons/phone";
import { useTranslation } from "react-i18next";

import { ChoiceField } from "../../components/form/ChoiceField";
import { SubmitButton } from "../../components/form/SubmitButton";
import { TextField } from "../../components/form/TextField";
import { Note } from "../../components/Note";
import { Screen } from "../../components/Screen";
import { Text } from "../../components/Text";
import type { ScreenProps } from "../../navigation/routes";
import { useReportForm } from "./useReportForm";

export function ReportScreen({ route }: ScreenProps<"Report">) {
  const { t } = useTranslation("report");
  const { form, submission } = useReportForm(route.params);
  const reasons = REPORT_REASONS.map((value) => ({
    value,
    label: t(`reason.${value}.label`),
    description: t(`reason.${value}.description`),
  }));

  return (
    <Screen footer={<SubmitButton label={t("send")} submission={submission} />}>
      <Text role="heading" variant="heading">
        {route.params.subjectName}
      </Text>
      <Note tone="brand" icon={LockKeyhole} text={t("intro")} />
      <ChoiceField
        form={form}
        name="reason"
        variant="list"
        label={t("reasonLabel")}
        options={reasons}
      />
      <TextField
        form={form}
        name="details"
        label={t("detailsLabel")}
        placeholder={t("detailsPlaceholder")}
        counter={REPORT_DETAILS_LENGTH}
        multiline
      />
      <Note icon={Phone} text={t("emergency")} />
    </Screen>
  );
}
