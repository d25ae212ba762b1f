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

type SubmitOptions = {
  /** Every field is in sight, so nothing above the button needs to point at a faulty one. */
  isShort?: boolean;
};

/** Validates and saves. A failed save keeps what was typed, and says why. */
export function useSubmit<Values extends FieldValues, Output>(
  form: Form<Values, Output>,
  save: (values: Output) => Promise<unknown>,
  { isShort = false }: SubmitOptions = {},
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

  const needsPointer = !isShort && Object.keys(errors).length > 0;
  const pointer = needsPointer ? t("form.checkFields") : undefined;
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

  for (const [position, [path, message]] of fields.entries()) {
    const name = isFieldOf(form.getValues(), path) ? path : "root";
    // The focus scrolls the field into sight, and has a screen reader say its error.
    form.setError(name, { message }, { shouldFocus: position === 0 });
  }
}

function isFieldOf<Values extends FieldValues>(
  values: Values,
  path: string,
): path is FieldPath<Values> {
  return get(values, path) !== undefined;
}
