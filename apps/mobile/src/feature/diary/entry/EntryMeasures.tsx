import { MEASURES, measuresOf } from "@lednacek/domain/entryMeasures";
import type { DiaryEntry } from "@lednacek/types/diary";
import type { Comparison } from "@lednacek/types/entryComparison";
import { useTranslation } from "react-i18next";

import { Note } from "../../../components/Note";
import { RowGroup } from "../../../components/RowGroup";
import { SectionTitle } from "../../../components/SectionTitle";
import { ForecastCredit } from "../../forecast/ForecastCredit";
import { MeasureRow } from "./MeasureRow";
import { describeBasis } from "./measureText";
import { NothingMeasured } from "./NothingMeasured";

type EntryMeasuresProps = {
  entry: DiaryEntry;
  /** Undefined until the server has sent it. */
  comparison: Comparison | undefined;
  onEdit?: () => void;
};

export function EntryMeasures({
  entry,
  comparison,
  onEdit,
}: EntryMeasuresProps) {
  const { t } = useTranslation("diary");
  const values = measuresOf(entry);
  const measured = MEASURES.flatMap((measure) => {
    const value = values[measure];
    return value === null ? [] : { measure, value };
  });
  if (measured.length === 0) return <NothingMeasured onEdit={onEdit} />;

  return (
    <>
      <SectionTitle title={t("comparison.title")} />
      <RowGroup>
        {measured.map(({ measure, value }) => (
          <MeasureRow
            key={measure}
            measure={measure}
            value={value}
            comparison={comparison}
          />
        ))}
      </RowGroup>
      {comparison && <Note text={describeBasis(comparison)} />}
      {entry.airFromForecast && <ForecastCredit />}
    </>
  );
}
