import { t } from "@lednacek/i18n";
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Keyboard, Platform } from "react-native";

import type { DateQuestion, TimeQuestion } from "../Device";
import { openPickerSheet, type Picker } from "./PickerSheet";

// The pickers work in the phone's own zone. Only the wall clock goes in and comes out,
// so the zone does not matter.

// Given only a maximum, Android's picker would begin in 1970.
const EARLIEST_DATE = "1900-01-01";
const DAY_WITHOUT_CLOCK_CHANGE = "2020-01-15";
const MONDAY = 1;

export async function pickDate({
  title,
  value,
  min = EARLIEST_DATE,
  max,
  yearFirst,
}: DateQuestion): Promise<string | null> {
  // The library throws on a maximum before the minimum.
  const last = max && max < min ? min : max;
  const picked = await openPicker(title, {
    mode: "date",
    value: new Date(`${value}T12:00:00`),
    minimumDate: new Date(`${min}T00:00:00`),
    maximumDate: last ? new Date(`${last}T23:59:59`) : undefined,
    startOnYearSelection: yearFirst,
  });
  return (
    picked &&
    join([picked.getFullYear(), picked.getMonth() + 1, picked.getDate()], "-")
  );
}

export async function pickTime({
  title,
  value,
}: TimeQuestion): Promise<string | null> {
  const picked = await openPicker(title, {
    mode: "time",
    value: new Date(`${DAY_WITHOUT_CLOCK_CHANGE}T${value}:00`),
  });
  return picked && join([picked.getHours(), picked.getMinutes()], ":");
}

function openPicker(title: string, picker: Picker): Promise<Date | null> {
  Keyboard.dismiss();
  if (Platform.OS === "ios") return openPickerSheet(title, picker);

  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      ...picker,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      positiveButton: { label: t("device:done") },
      negativeButton: { label: t("device:cancel") },
      onValueChange: (_event, date) => resolve(date),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

function join(numbers: number[], separator: string): string {
  return numbers
    .map((number) => String(number).padStart(2, "0"))
    .join(separator);
}
