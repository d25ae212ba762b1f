import { zodResolver } from "@hookform/resolvers/zod";
import { registrationSchema } from "@lednacek/types/auth";
import { useForm } from "react-hook-form";

import { useLeaveGuard } from "../../components/form/useLeaveGuard";
import { useSubmit } from "../../components/form/useSubmit";
import { useRegister } from "./authQueries";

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

  return { form, submission: useSubmit(form, register.mutateAsync) };
}
