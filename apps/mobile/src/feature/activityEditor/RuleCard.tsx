import { capitalize, formatWeekday } from "@lednacek/i18n/formatDate";
import Repeat from "lucide-react-native/icons/repeat";
import Trash from "lucide-react-native/icons/trash";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card } from "../../components/Card";
import { Field } from "../../components/form/Field";
import { FieldPair } from "../../components/form/FieldPair";
import { NumberField } from "../../components/form/NumberField";
import { PickerBox } from "../../components/form/PickerBox";
import { TimeField } from "../../components/form/TimeField";
import { IconButton } from "../../components/IconButton";
import { useMenu } from "../../components/MenuContext";
import { useScheduleForm } from "./useScheduleForm";

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

type RuleCardProps = { index: number; onRemove?: () => void };

export function RuleCard({ index, onRemove }: RuleCardProps) {
  const { t } = useTranslation("activity");
  const form = useScheduleForm();
  const showMenu = useMenu();
  const { field } = useController({
    control: form.control,
    name: `rules.${index}.weekday`,
  });
  const day = formatWeekday(Number(field.value));
  const label = t("schedule.weekday");

  const pickWeekday = () =>
    showMenu({
      title: label,
      actions: WEEKDAYS.map((weekday) => ({
        label: capitalize(formatWeekday(weekday)),
        selected: weekday === field.value,
        onPress: () => field.onChange(weekday),
      })),
    });

  return (
    <Card className="gap-3">
      <View className="flex-row items-end gap-1">
        <Field label={label} className="flex-1">
          <PickerBox
            label={label}
            icon={Repeat}
            text={capitalize(day)}
            placeholder={label}
            onPress={pickWeekday}
          />
        </Field>
        {onRemove && (
          <IconButton
            icon={Trash}
            tone="muted"
            label={t("schedule.remove", { day })}
            onPress={onRemove}
            className="-mr-2"
          />
        )}
      </View>
      <FieldPair>
        <TimeField
          form={form}
          name={`rules.${index}.startTime`}
          label={t("schedule.startTime")}
        />
        <NumberField
          form={form}
          name={`rules.${index}.durationMin`}
          label={t("schedule.duration")}
          unit="minutes"
        />
      </FieldPair>
    </Card>
  );
}
