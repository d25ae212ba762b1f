import { zodResolver } from "@hookform/resolvers/zod";
import { needsGuardian } from "@lednacek/domain/age";
import { datePart } from "@lednacek/domain/calendarDate";
import { registrationSchema } from "@lednacek/types/auth";
import { useForm } from "react-hook-form";

import { usePragueNow } from "../../api/usePragueNow";
import { useLeaveGuard } from "../../components/form/useLeaveGuard";
import { useSubmit } from "../../components/form/useSubmit";
import { useRegister } from "./authQueries";

export function useRegisterForm() {
  const register = useRegister();
  const today = datePart(usePragueNow());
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
  const birthDate = form.watch("birthDate");
  useLeaveGuard(form);

  return {
    form,
    today,
    asksForGuardian: Boolean(birthDate) && needsGuardian(birthDate, today),
    submission: useSubmit(form, register.mutateAsync),
  };
}
