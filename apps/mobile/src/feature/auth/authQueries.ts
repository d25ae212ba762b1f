import type {
  GoogleNewcomer,
  Newcomer,
  PasswordReset,
  Registration,
  SignedIn,
  SignInRequest,
} from "@lednacek/types/auth";
import type { User } from "@lednacek/types/user";
import { useMutation, useQuery } from "@tanstack/react-query";

import { queryRoots } from "../../api/queryKeys";
import { useApi } from "../../api/useApi";
import { useAuth } from "./AuthContext";

export function useUserQuery(polling?: { refetchInterval: number }) {
  const api = useApi();
  const { isSignedIn } = useAuth();

  return useQuery({
    queryKey: queryRoots.me,
    queryFn: async () => (await api.get<User>("/me")).data,
    enabled: isSignedIn,
    ...polling,
  });
}

/** Undefined when signed out, and for a moment after launch: Home loads beside the user, not after. */
export function useUser(): User | undefined {
  return useUserQuery().data;
}

/** A call that answers with a token, and so signs the user in. */
function useSignInCall<Body>(path: string) {
  const api = useApi();
  const { signIn } = useAuth();
  return useMutation({
    mutationFn: (body: Body) => api.post<SignedIn>(path, body),
    onSuccess: ({ data }) => signIn(data),
  });
}

export function useSignIn() {
  return useSignInCall<SignInRequest>("/auth/login");
}

export function useRegister() {
  return useSignInCall<Registration>("/auth/register");
}

export function useResetPassword() {
  return useSignInCall<PasswordReset>("/auth/reset/confirm");
}

export function useSendResetCode() {
  const api = useApi();
  return useMutation({
    mutationFn: (email: string) => api.post("/auth/reset", { email }),
  });
}

export function useGoogleSignIn() {
  const api = useApi();
  const { signIn } = useAuth();

  return useMutation({
    mutationFn: (request: { idToken: string } & Partial<Newcomer>) =>
      api.post<SignedIn | GoogleNewcomer>("/auth/google", request),
    async onSuccess({ data }) {
      if ("token" in data) await signIn(data);
    },
  });
}

/** The server hears first: only it can stop the user's pushes, and only with the token. */
export function useSignOut() {
  const api = useApi();
  const { forgetSignIn } = useAuth();

  return useMutation({
    mutationFn: () => api.post("/auth/logout"),
    onSuccess: forgetSignIn,
  });
}
