import { t } from "@lednacek/i18n";
import { useEffect, useRef } from "react";
import { type FieldPath, type FieldValues, get } from "react-hook-form";
import { Keyboard } from "react-native";

import { problemOf } from "../../api/apiProblem";
import { useOnline } from "../../api/useOnline";
import { showFailure } from "../toast";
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
  const isShown = useRef(false);

  useEffect(() => {
    isShown.current = true;
    return () => {
      isShown.current = false;
    };
  }, []);

  async function trySave(values: Output): Promise<void> {
    Keyboard.dismiss();
    try {
      await save(values);
    } catch (error) {
      // A form in a sheet can be closed before the answer comes.
      if (isShown.current) showInForm(form, error);
      else showFailure(error);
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
