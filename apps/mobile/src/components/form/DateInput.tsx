import type { CalendarDate } from "@lednacek/domain/calendarDate";
import { formatDate } from "@lednacek/i18n/formatDate";
import Calendar from "lucide-react-native/icons/calendar";
import { useTranslation } from "react-i18next";

import { useToday } from "../../api/useToday";
import { useDevice } from "../../device/DeviceContext";
import { PickerBox } from "./PickerBox";

export type DateLimits = { min?: CalendarDate; max?: CalendarDate };

type DateInputProps = DateLimits & {
  label: string;
  value: CalendarDate | null;
  onChange: (date: CalendarDate) => void;
  invalid?: boolean;
  yearFirst?: boolean;
};

function nearestAllowed(
  date: CalendarDate,
  { min, max }: DateLimits,
): CalendarDate {
  if (min && date < min) return min;
  if (max && date > max) return max;
  return date;
}

export function DateInput({
  label,
  value,
  onChange,
  invalid,
  yearFirst,
  ...limits
}: DateInputProps) {
  const { t } = useTranslation();
  const { dialogs } = useDevice();
  const today = useToday();

  async function pick(): Promise<void> {
    const date = await dialogs.pickDate({
      title: label,
      value: nearestAllowed(value || today, limits),
      yearFirst,
      ...limits,
    });
    if (date) onChange(date);
  }

  return (
    <PickerBox
      label={label}
      icon={Calendar}
      text={value ? formatDate(value) : undefined}
      placeholder={t("form.pickDate")}
      invalid={invalid}
      onPress={pick}
    />
  );
}
