import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { useEffect, useRef } from "react";
import type { FieldValues } from "react-hook-form";

import type { Form } from "./form";
import { useConfirmDiscard } from "./useConfirmDiscard";

/**
 * Asks before the back button, a swipe or Android's back throws edits away. During a save, leaving
 * waits for its outcome. What leaves without saving, such as deleting, calls `allowLeaving` first.
 */
export function useLeaveGuard<Values extends FieldValues, Output>(
  form: Form<Values, Output>,
  hasOtherEdits = false,
) {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isAllowed = useRef(false);
  // Only the latest is kept, so the save's own way out replaces an impatient "back".
  const waitingAction = useRef<NavigationAction>(null);
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const hasUnsavedEdits = (isDirty || hasOtherEdits) && !isSubmitSuccessful;

  usePreventRemove(hasUnsavedEdits || isSubmitting, async ({ data }) => {
    if (isSubmitting) waitingAction.current = data.action;
    else if (isAllowed.current || (await confirmDiscard()))
      navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (isSubmitting || !waitingAction.current) return;
    if (isSubmitSuccessful) navigation.dispatch(waitingAction.current);
    waitingAction.current = null;
  }, [isSubmitting, isSubmitSuccessful, navigation]);

  return {
    allowLeaving(): void {
      isAllowed.current = true;
    },
  };
}
