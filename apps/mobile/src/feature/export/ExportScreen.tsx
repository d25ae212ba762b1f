import { EARLIEST_ENTRY_DATE } from "@lednacek/types/diary";
import { EXPORT_FORMATS } from "@lednacek/types/export";
import FileText from "lucide-react-native/icons/file-text";
import Share from "lucide-react-native/icons/share";
import { useTranslation } from "react-i18next";

import { DateRangeInput } from "../../components/form/DateRangeInput";
import { SubmitButton } from "../../components/form/SubmitButton";
import { submissionOf } from "../../components/form/submissionOf";
import { Note } from "../../components/Note";
import { RadioList } from "../../components/RadioList";
import { Screen } from "../../components/Screen";
import { SectionTitle } from "../../components/SectionTitle";
import { Segmented } from "../../components/Segmented";
import { useExportCount, useShareExport } from "./exportQueries";
import { EXPORT_SCOPES, useExportChoices } from "./useExportChoices";

const WHOLE_DIARY = { from: null, to: null };

export function ExportScreen() {
  const { t } = useTranslation(["export", "common"]);
  const choices = useExportChoices();
  const range = choices.range ?? WHOLE_DIARY;
  const count = useExportCount(range).data;
  const shareExport = useShareExport();
  const submission = submissionOf(shareExport, () =>
    shareExport.mutate({ format: choices.format, ...range }),
  );

  const footer = (
    <SubmitButton
      icon={Share}
      label={t(shareExport.isError ? "common:retry" : "submit")}
      disabled={count === 0}
      submission={submission}
    />
  );

  return (
    <Screen footer={footer}>
      <SectionTitle title={t("scope.label")} />
      <Segmented
        label={t("scope.label")}
        options={EXPORT_SCOPES.map((value) => ({
          value,
          label: t(`scope.${value}`),
        }))}
        value={choices.scope}
        onChange={choices.setScope}
      />
      {choices.range && (
        <DateRangeInput
          value={choices.range}
          onChange={choices.setRange}
          min={EARLIEST_ENTRY_DATE}
        />
      )}
      {count === 0 ? (
        <Note
          tone="attention"
          title={t("empty.title")}
          text={t(choices.range ? "empty.period" : "empty.diary")}
        />
      ) : (
        <Note
          tone="brand"
          icon={FileText}
          title={count === undefined ? t("uncounted") : t("count", { count })}
          text={t("contents")}
        />
      )}
      <SectionTitle title={t("formatLabel")} />
      <RadioList
        label={t("formatLabel")}
        options={EXPORT_FORMATS.map((value) => ({
          value,
          label: value.toUpperCase(),
          description: t(`format.${value}`),
        }))}
        value={choices.format}
        onChange={choices.setFormat}
      />
    </Screen>
  );
}
