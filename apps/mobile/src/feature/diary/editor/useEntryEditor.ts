import { zodResolver } from "@hookform/resolvers/zod";
import type { DiaryEntry, EntryFields } from "@lednacek/types/diary";
import {
  type EntryFormValues,
  entryFormSchema,
  toFormValues,
} from "@lednacek/types/entryForm";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useForm, useWatch } from "react-hook-form";

import { useToday } from "../../../api/useToday";
import type { Form } from "../../../components/form/form";
import { useLeaveGuard } from "../../../components/form/useLeaveGuard";
import { useSubmit } from "../../../components/form/useSubmit";
import { useDevice } from "../../../device/DeviceContext";
import { usePhotoPicker } from "../../photo/usePhotoPicker";
import { useSaveEntry } from "../diaryQueries";

export type EntryForm = Form<EntryFormValues, EntryFields>;
export type EditedEntry = EntryFields & Pick<DiaryEntry, "id" | "source">;

export function useEntryEditor(entry: EditedEntry, isNew: boolean) {
  const navigation = useNavigation();
  const { haptics } = useDevice();
  const today = useToday();

  // A fresher copy, say with the session's water temperature, fills only the untouched fields.
  const form = useForm({
    resolver: zodResolver(entryFormSchema),
    values: toFormValues(entry),
    resetOptions: { keepDirtyValues: true },
  });

  const photoIds = useWatch({ control: form.control, name: "photoIds" });
  const photos = usePhotoPicker(photoIds ?? [], (change) =>
    form.setValue("photoIds", change(form.getValues("photoIds") ?? []), {
      shouldDirty: true,
      shouldValidate: true,
    }),
  );
  const { allowLeaving } = useLeaveGuard(form, photos.uploads.list.length > 0);

  const save = useSaveEntry({ id: entry.id, isNew });
  const submission = useSubmit(form, async (values) => {
    await save.mutateAsync(values);
    haptics.success();
    navigation.dispatch(StackActions.popTo("Entry", { entryId: entry.id }));
  });

  return { form, photos, submission, allowLeaving, today };
}
