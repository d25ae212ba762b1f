import type { DateRange } from "@lednacek/domain/calendarDate";
import { useTranslation } from "react-i18next";

import { DateInput, type DateLimits } from "./DateInput";
import { Field } from "./Field";
import { FieldPair } from "./FieldPair";

type DateRangeInputProps = DateLimits & {
  value: DateRange;
  onChange: (range: DateRange) => void;
};

/** Moving one end past the other takes the other along, so the range is always in order. */
export function DateRangeInput({
  value: { from, to },
  onChange,
  ...limits
}: DateRangeInputProps) {
  const { t } = useTranslation();

  return (
    <FieldPair>
      <Field label={t("form.from")}>
        <DateInput
          label={t("form.from")}
          value={from}
          onChange={(date) =>
            onChange({ from: date, to: date > to ? date : to })
          }
          {...limits}
        />
      </Field>
      <Field label={t("form.to")}>
        <DateInput
          label={t("form.to")}
          value={to}
          onChange={(date) =>
            onChange({ from: date < from ? date : from, to: date })
          }
          {...limits}
        />
      </Field>
    </FieldPair>
  );
}
