import { skipToken, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { queryRoots } from "../../api/queryKeys";
import { useApi } from "../../api/useApi";
import { useDevice } from "../../device/DeviceContext";

const permissionKey = [...queryRoots.me, "pushPermission"];
const tokenKey = [...queryRoots.me, "pushToken"];

/** Read again on each return to the app, as the user may come from the system's settings. */
export function usePushPermission() {
  const { push } = useDevice();
  return useQuery({ queryKey: permissionKey, queryFn: push.getPermission })
    .data;
}

/** Call it where pushes begin to matter, such as after joining. It asks only the first time. */
export function useAskPushPermission() {
  const { push } = useDevice();
  const queryClient = useQueryClient();

  return async (): Promise<void> => {
    if ((await push.getPermission()) !== "undetermined") return;
    await push.requestPermission();
    await queryClient.invalidateQueries({ queryKey: permissionKey });
  };
}

function usePhoneToken() {
  const { push } = useDevice();
  const queryClient = useQueryClient();
  const isGranted = usePushPermission() === "granted";

  useEffect(
    () =>
      push.onTokenChange((token) => queryClient.setQueryData(tokenKey, token)),
    [push, queryClient],
  );

  const { data } = useQuery({
    queryKey: tokenKey,
    queryFn: push.getToken,
    enabled: isGranted,
  });
  return isGranted ? data : undefined;
}

/** A query, so that each token is sent once and a failed attempt is repeated on reconnecting. */
export function useTokenRegistration(): void {
  const api = useApi();
  const token = usePhoneToken();

  useQuery({
    queryKey: [...queryRoots.me, "pushRegistration", token],
    queryFn: token
      ? () => api.put("/me/push-token", token).then(() => token)
      : skipToken,
    staleTime: Infinity,
    refetchOnWindowFocus: true,
    refetchOnReconnect: true,
  });
}
