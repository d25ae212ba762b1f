import { zodResolver } from "@hookform/resolvers/zod";
import { registrationSchema } from "@lednacek/types/auth";
import { useForm, useWatch } from "react-hook-form";

import { useLeaveGuard } from "../../components/form/useLeaveGuard";
import { useSubmit } from "../../components/form/useSubmit";
import { useRegister } from "./authQueries";
import { useAsksForGuardian } from "./useAsksForGuardian";

export function useRegisterForm() {
  const register = useRegister();
  const form = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: {
      displayName: "",
      birthDate: "",
      email: "",
      password: "",
      guardianContact: "",
    },
    // A guardian's address is dropped with its field when the birth date is corrected.
    shouldUnregister: true,
  });
  useLeaveGuard(form);

  const birthDate = useWatch({ control: form.control, name: "birthDate" });
  const asksForGuardian = useAsksForGuardian(birthDate);
  const submission = useSubmit(form, register.mutateAsync);
  return { form, asksForGuardian, submission };
}
