import type { SignedIn } from "@lednacek/types/auth";
import { createContext, type ReactNode, use } from "react";

import { ApiProvider } from "../../api/ApiContext";
import { useStoredSignIn } from "./useStoredSignIn";

type Auth = {
  isSignedIn: boolean;
  signIn: (signedIn: SignedIn) => Promise<void>;
  /** Drops the token and all cached data. To tell the server as well, use `useSignOut`. */
  forgetSignIn: () => Promise<void>;
};

const AuthContext = createContext<Auth | null>(null);

type AuthProviderProps = { apiUrl: string; children: ReactNode };

export function AuthProvider({ apiUrl, children }: AuthProviderProps) {
  const { token, signIn, forgetSignIn, forgetRefusedToken } = useStoredSignIn();
  if (token === undefined) return null;

  return (
    <AuthContext value={{ isSignedIn: token !== null, signIn, forgetSignIn }}>
      <ApiProvider
        apiUrl={apiUrl}
        token={token}
        onTokenRefused={forgetRefusedToken}
      >
        {children}
      </ApiProvider>
    </AuthContext>
  );
}

export function useAuth(): Auth {
  const auth = use(AuthContext);
  if (!auth) throw new Error("useAuth needs an AuthProvider above it.");
  return auth;
}
