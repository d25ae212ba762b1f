import { zodResolver } from "@hookform/resolvers/zod";
import { signInSchema } from "@lednacek/types/auth";
import { useForm } from "react-hook-form";

import { useSubmit } from "../../components/form/useSubmit";
import { useSignIn } from "./authQueries";

export function useSignInForm() {
  const signIn = useSignIn();
  const form = useForm({
    resolver: zodResolver(signInSchema),
    defaultValues: { email: "", password: "" },
  });

  const submission = useSubmit(form, signIn.mutateAsync, { isShort: true });
  return { form, submission };
}
