import { t } from "@lednacek/i18n";
import type { SignedIn } from "@lednacek/types/auth";
import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { queryRoots } from "../../api/queryKeys";
import { showToast } from "../../components/toast";
import { useDevice } from "../../device/DeviceContext";

/** `token` is undefined until the phone's store has been read. */
export function useStoredSignIn() {
  const { tokenStore } = useDevice();
  const queryClient = useQueryClient();
  const [token, setToken] = useState<string | null>();
  // A late 401 for the previous user's token must not sign out the next user.
  const endedTokens = useRef(new Set<string>());

  useEffect(() => {
    tokenStore.read().then(setToken, () => setToken(null));
  }, [tokenStore]);

  async function signIn(signedIn: SignedIn): Promise<void> {
    await tokenStore.write(signedIn.token);
    queryClient.clear();
    queryClient.setQueryData(queryRoots.me, signedIn.user);
    setToken(signedIn.token);
  }

  async function forgetSignIn(): Promise<void> {
    if (token) endedTokens.current.add(token);
    setToken(null);
    queryClient.clear();
    await tokenStore.clear();
  }

  function forgetRefusedToken(refused: string): void {
    if (endedTokens.current.has(refused)) return;
    showToast(t("auth:signInEnded"));
    forgetSignIn();
  }

  return { token, signIn, forgetSignIn, forgetRefusedToken };
}
