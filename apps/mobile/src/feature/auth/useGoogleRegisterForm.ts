import { zodResolver } from "@hookform/resolvers/zod";
import { newcomerSchema } from "@lednacek/types/auth";
import { useForm, useWatch } from "react-hook-form";

import { useLeaveGuard } from "../../components/form/useLeaveGuard";
import { useSubmit } from "../../components/form/useSubmit";
import type { Routes } from "../../navigation/routes";
import { useGoogleSignIn } from "./authQueries";
import { useAsksForGuardian } from "./useAsksForGuardian";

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

  const birthDate = useWatch({ control: form.control, name: "birthDate" });
  const asksForGuardian = useAsksForGuardian(birthDate);
  const submission = useSubmit(form, (newcomer) =>
    signIn.mutateAsync({ idToken, ...newcomer }),
  );
  return { form, asksForGuardian, submission };
}
