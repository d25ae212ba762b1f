import { problemOf } from "../../api/apiProblem";
import type { Submission } from "./useSubmit";

/** Lets a `SubmitButton` show a mutation that has no form. */
export function submissionOf(
  { isPending, error }: { isPending: boolean; error: Error | null },
  submit: () => void,
): Submission {
  return {
    submit,
    isSubmitting: isPending,
    failure: error ? problemOf(error).message : undefined,
  };
}
