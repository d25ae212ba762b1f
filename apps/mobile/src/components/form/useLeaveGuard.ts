import {
  type NavigationAction,
  useNavigation,
  usePreventRemove,
} from "@react-navigation/native";
import { useEffect, useRef } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useDevice } from "../../device/DeviceContext";
import type { Form } from "./form";

/**
 * Asks before the back button, a swipe or Android's back throws edits away. During a save, leaving
 * waits for its outcome. What leaves without saving, such as deleting, calls `allowLeaving` first.
 */
export function useLeaveGuard<Values extends FieldValues, Output>(
  form: Form<Values, Output>,
  hasOtherEdits = false,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs } = useDevice();
  const isAllowed = useRef(false);
  // Only the latest is kept, so the save's own way out replaces an impatient "back".
  const waitingAction = useRef<NavigationAction>(null);
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;
  const hasUnsavedEdits = (isDirty || hasOtherEdits) && !isSubmitSuccessful;

  const confirmLeaving = () =>
    dialogs.confirm({
      title: t("leave.title"),
      message: t("leave.message"),
      confirmLabel: t("leave.discard"),
      cancelLabel: t("leave.stay"),
      destructive: true,
    });

  usePreventRemove(hasUnsavedEdits || isSubmitting, async ({ data }) => {
    if (isSubmitting) waitingAction.current = data.action;
    else if (isAllowed.current || (await confirmLeaving()))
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
