import { MEASURES, measuresOf } from "@lednacek/domain/entryMeasures";
import type { DiaryEntry } from "@lednacek/types/diary";
import type { Comparison } from "@lednacek/types/entryComparison";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import FaceSmiling from "lucide-react-native/icons/face-slightly-smiling";
import Ruler from "lucide-react-native/icons/ruler";
import Thermometer from "lucide-react-native/icons/thermometer";
import Timer from "lucide-react-native/icons/timer";
import { useTranslation } from "react-i18next";

import { Note } from "../../../components/Note";
import { Row } from "../../../components/Row";
import { RowGroup } from "../../../components/RowGroup";
import { SectionTitle } from "../../../components/SectionTitle";
import { ForecastCredit } from "../../forecast/ForecastCredit";
import { compareMeasure, describeBasis, formatMeasure } from "./measureText";

const icons = {
  waterC: Thermometer,
  airC: CloudSun,
  durationSec: Timer,
  distanceM: Ruler,
  feelingChange: FaceSmiling,
};

type EntryMeasuresProps = {
  entry: DiaryEntry;
  /** Undefined until the server has sent it. */
  comparison: Comparison | undefined;
};

export function EntryMeasures({ entry, comparison }: EntryMeasuresProps) {
  const { t } = useTranslation("diary");
  const values = measuresOf(entry);
  const measured = MEASURES.flatMap((measure) => {
    const value = values[measure];
    return value === null ? [] : { measure, value };
  });
  if (measured.length === 0)
    return <Note text={t("comparison.nothingMeasured")} />;

  return (
    <>
      <SectionTitle title={t("comparison.title")} />
      <RowGroup>
        {measured.map(({ measure, value }) => (
          <Row
            key={measure}
            icon={icons[measure]}
            title={t(`field.${measure}`)}
            subtitle={
              comparison &&
              compareMeasure(measure, value, comparison).join("\n")
            }
            value={formatMeasure(measure, value)}
          />
        ))}
      </RowGroup>
      {comparison && <Note text={describeBasis(comparison)} />}
      {entry.airFromForecast && <ForecastCredit />}
    </>
  );
}
