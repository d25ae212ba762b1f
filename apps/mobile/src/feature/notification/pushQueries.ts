import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { queryRoots } from "../../api/queryKeys";
import { useApi } from "../../api/useApi";
import type { PushToken } from "../../device/Device";
import { useDevice } from "../../device/DeviceContext";
import { useUserQuery } from "../auth/authQueries";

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

/**
 * Sends the phone's token unless the server has it. The user reloads on returning to the app and on
 * reconnecting, so a registration that failed or was lost is made again then.
 */
export function useTokenRegistration(): void {
  const api = useApi();
  const phone = usePhoneToken();
  const { data: user, isFetching } = useUserQuery();
  const { mutate: register } = useMutation({
    mutationFn: (token: PushToken) => api.put("/me/push-token", token),
  });

  useEffect(() => {
    if (!phone || !user || isFetching) return;
    if (phone.token !== user.pushToken) register(phone);
  }, [phone, user, isFetching, register]);
}
