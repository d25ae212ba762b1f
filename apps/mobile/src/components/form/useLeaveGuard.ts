import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import type { FieldValues } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { useDevice } from "../../device/DeviceContext";
import type { Form } from "./form";

/**
 * Asks before the back button, a swipe or Android's back throws edits away.
 * A save may leave freely. Anything else, such as deleting, calls `allowLeaving` first.
 */
export function useLeaveGuard<Values extends FieldValues, Output>(
  form: Form<Values, Output>,
) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs } = useDevice();
  const isAllowed = useRef(false);
  const { isDirty, isSubmitting, isSubmitSuccessful } = form.formState;

  const confirmLeaving = () =>
    dialogs.confirm({
      title: t("leave.title"),
      message: t("leave.message"),
      confirmLabel: t("leave.discard"),
      cancelLabel: t("leave.stay"),
      destructive: true,
    });

  usePreventRemove(
    isDirty && !isSubmitting && !isSubmitSuccessful,
    async ({ data }) => {
      if (isAllowed.current || (await confirmLeaving()))
        navigation.dispatch(data.action);
    },
  );

  return {
    allowLeaving(): void {
      isAllowed.current = true;
    },
  };
}
