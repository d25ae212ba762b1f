import type { PasswordReset, SignedIn } from "@lednacek/types/auth";
import { useMutation } from "@tanstack/react-query";

import { useApi } from "../../api/useApi";
import { useAuth } from "./AuthContext";

export function useSendResetCode() {
  const api = useApi();
  return useMutation({
    mutationFn: (email: string) => api.post("/auth/reset", { email }),
  });
}

export function useResetPassword() {
  const api = useApi();
  const { signIn } = useAuth();

  return useMutation({
    mutationFn: (reset: PasswordReset) =>
      api.post<SignedIn>("/auth/reset/confirm", reset),
    onSuccess: ({ data }) => signIn(data),
  });
}
