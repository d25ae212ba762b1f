import { pushScreenSchema } from "@lednacek/types/notification";
import { StackActions, useNavigation } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";

import { useInvalidate } from "../../api/useInvalidate";
import { useDevice } from "../../device/DeviceContext";
import { useAuth } from "../auth/AuthContext";
import { useUser } from "../auth/authQueries";

/** A push that arrives reloads what it may have changed. A tap also opens its screen. */
export function useIncomingPushes(): void {
  const { push } = useDevice();
  const navigation = useNavigation();
  const reload = useEffectEvent(useInvalidate("activities", "diary"));
  const user = useUser();
  const isLoadingUser = useAuth().isSignedIn && !user;

  const openScreen = useEffectEvent((data: unknown) => {
    const screen = pushScreenSchema.safeParse(data);
    if (!screen.success || user?.status !== "active") return;

    const { name, ...params } = screen.data;
    reload();
    // `navigate` would hand an open screen of that name, with its typed text, to another subject.
    navigation.dispatch(
      name === "Home"
        ? StackActions.popTo(name)
        : StackActions.push(name, params),
    );
  });

  useEffect(() => push.onArrival(() => reload()), [push]);

  // The phone keeps the tap that started the app until somebody listens.
  useEffect(() => {
    if (!isLoadingUser) return push.onTap((data) => openScreen(data));
  }, [push, isLoadingUser]);
}
