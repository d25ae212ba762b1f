import { t } from "@lednacek/i18n";
import { type FieldPath, type FieldValues, get } from "react-hook-form";
import { Keyboard } from "react-native";

import { problemOf } from "../../api/apiProblem";
import { useOnline } from "../../api/useOnline";
import type { Form } from "./form";

export type Submission = {
  submit: () => void;
  isSubmitting: boolean;
  /** What to say above the button. */
  failure: string | undefined;
};

/** Validates and saves. A failed save keeps what was typed, and says why. */
export function useSubmit<Values extends FieldValues, Output>(
  form: Form<Values, Output>,
  save: (values: Output) => Promise<unknown>,
): Submission {
  const isOnline = useOnline();
  const { isSubmitting, errors } = form.formState;

  async function trySave(values: Output): Promise<void> {
    Keyboard.dismiss();
    try {
      await save(values);
    } catch (error) {
      showInForm(form, error);
    }
  }

  function submit(): void {
    if (isOnline && !isSubmitting) form.handleSubmit(trySave)();
  }

  // The faulty field may be scrolled out of sight.
  const pointer =
    Object.keys(errors).length > 0 ? t("form.checkFields") : undefined;
  return { submit, isSubmitting, failure: errors.root?.message ?? pointer };
}

function showInForm<Values extends FieldValues, Output>(
  form: Form<Values, Output>,
  error: unknown,
): void {
  const problem = problemOf(error);
  const fields =
    problem.kind === "refused" ? Object.entries(problem.fields ?? {}) : [];
  if (fields.length === 0) form.setError("root", { message: problem.message });

  for (const [path, message] of fields) {
    form.setError(isFieldOf(form.getValues(), path) ? path : "root", {
      message,
    });
  }
}

function isFieldOf<Values extends FieldValues>(
  values: Values,
  path: string,
): path is FieldPath<Values> {
  return get(values, path) !== undefined;
}
