import { t } from "@lednacek/i18n";
import DateTimePicker from "@react-native-community/datetimepicker";
import { createRef, useImperativeHandle, useState } from "react";
import { View } from "react-native";
import { FullWindowOverlay } from "react-native-screens";

import { Button } from "../../components/Button";
import { SheetPanel } from "../../components/SheetPanel";
import { useColors } from "../../theme/useColors";

export type Picker = {
  mode: "date" | "time";
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  startOnYearSelection?: boolean;
};

type Question = {
  title: string;
  picker: Picker;
  resolve: (date: Date | null) => void;
};

const sheet = createRef<{ ask: (question: Question) => void }>();

export function openPickerSheet(
  title: string,
  picker: Picker,
): Promise<Date | null> {
  return new Promise((resolve) =>
    sheet.current?.ask({ title, picker, resolve }),
  );
}

/** iOS has a picker view but no picker dialog, so the app lends it a sheet. */
export function PickerSheet() {
  const colors = useColors();
  const [question, setQuestion] = useState<Question | null>(null);
  useImperativeHandle(sheet, () => ({ ask: setQuestion }), []);

  function answer(date: Date | null) {
    question?.resolve(date);
    setQuestion(null);
  }

  if (!question) return null;
  const { title, picker } = question;
  // Only the wheels offer the year at once.
  const isCalendar = picker.mode === "date" && !picker.startOnYearSelection;

  // A Modal at the root cannot open over a screen that is itself modal.
  return (
    <FullWindowOverlay>
      <SheetPanel title={title} onClose={() => answer(null)}>
        <DateTimePicker
          {...picker}
          display={isCalendar ? "inline" : "spinner"}
          locale="cs-CZ"
          accentColor={colors.brand}
          style={{ alignSelf: "center" }}
          onValueChange={(_event, value) =>
            setQuestion({ ...question, picker: { ...picker, value } })
          }
        />
        <View className="px-4 py-2">
          <Button
            label={t("device:done")}
            onPress={() => answer(picker.value)}
          />
        </View>
      </SheetPanel>
    </FullWindowOverlay>
  );
}
