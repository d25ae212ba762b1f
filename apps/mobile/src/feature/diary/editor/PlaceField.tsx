import MapPin from "lucide-react-native/icons/map-pin";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ChipGroup } from "../../../components/ChipGroup";
import { TextField } from "../../../components/form/TextField";
import { useRecentPlaces } from "../diaryQueries";
import { useActivityPlaces } from "./useActivityPlaces";
import type { EntryForm } from "./useEntryEditor";

export function PlaceField({ form }: { form: EntryForm }) {
  const { t } = useTranslation("diary");
  const typed = useWatch({ control: form.control, name: "placeName" });
  const ofActivities = useActivityPlaces().map(
    (activity) => activity.placeName,
  );
  const recent = useRecentPlaces().data ?? [];
  const places = [...new Set([...ofActivities, ...recent])];

  return (
    <View className="gap-2">
      <TextField
        form={form}
        name="placeName"
        label={t("field.placeName")}
        placeholder={t("editor.placePlaceholder")}
        icon={MapPin}
        next="waterC"
      />
      <ChipGroup<string | null>
        scrolls
        label={t("editor.knownPlaces")}
        options={places.map((place) => ({ value: place, label: place }))}
        value={typed}
        onChange={(place) =>
          form.setValue("placeName", place, {
            shouldDirty: true,
            shouldValidate: true,
          })
        }
      />
    </View>
  );
}
