import { zodResolver } from "@hookform/resolvers/zod";
import { newcomerSchema } from "@lednacek/types/auth";
import { useForm } from "react-hook-form";

import { useLeaveGuard } from "../../components/form/useLeaveGuard";
import { useSubmit } from "../../components/form/useSubmit";
import type { Routes } from "../../navigation/routes";
import { useGoogleSignIn } from "./authQueries";

export function useGoogleRegisterForm({
  idToken,
  displayName,
}: Routes["GoogleRegister"]) {
  const signIn = useGoogleSignIn();
  const form = useForm({
    resolver: zodResolver(newcomerSchema),
    defaultValues: { displayName, birthDate: "", guardianContact: "" },
    shouldUnregister: true,
  });
  useLeaveGuard(form);

  const submission = useSubmit(form, (newcomer) =>
    signIn.mutateAsync({ idToken, ...newcomer }),
  );
  return { form, submission };
}
