import type {
  GoogleNewcomer,
  Newcomer,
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

export function useSignIn() {
  const api = useApi();
  const { signIn } = useAuth();

  return useMutation({
    mutationFn: (request: SignInRequest) =>
      api.post<SignedIn>("/auth/login", request),
    onSuccess: ({ data }) => signIn(data),
  });
}

export function useRegister() {
  const api = useApi();
  const { signIn } = useAuth();

  return useMutation({
    mutationFn: (registration: Registration) =>
      api.post<SignedIn>("/auth/register", registration),
    onSuccess: ({ data }) => signIn(data),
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

/** The phone forgets the user at once, even when the server cannot be told. */
export function useSignOut(): () => Promise<void> {
  const api = useApi();
  const { forgetSignIn } = useAuth();

  return async () => {
    await Promise.allSettled([forgetSignIn(), api.post("/auth/logout")]);
  };
}
