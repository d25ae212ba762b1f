import { type FieldValues, useFormState } from "react-hook-form";

import { Sheet } from "../Sheet";
import type { SheetPanelProps } from "../SheetPanel";
import type { Form } from "./form";
import { useConfirmDiscard } from "./useConfirmDiscard";

/** Asks before a tap beside the sheet, or Android's back, throws its form's edits away. */
export function FormSheet<Values extends FieldValues, Output>({
  form,
  onClose,
  ...sheet
}: SheetPanelProps & { form: Form<Values, Output> }) {
  const confirmDiscard = useConfirmDiscard();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const hasUnsentEdits = isDirty && !isSubmitting;

  async function close(): Promise<void> {
    if (!hasUnsentEdits || (await confirmDiscard())) onClose();
  }

  return <Sheet {...sheet} onClose={close} />;
}
