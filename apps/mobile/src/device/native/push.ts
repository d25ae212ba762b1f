import { t } from "@lednacek/i18n";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { Device, PushPermission, PushToken } from "../Device";
import { within } from "./within";

// The server names this channel in every push to Android.
const CHANNEL_ID = "default";
const TOKEN_TIMEOUT_MS = 10_000;

export function makePush(): Device["push"] {
  const handledTaps = new Set<string>();

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () =>
      toPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      await createChannel();
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted ? "granted" : "denied";
    },
    // Android rejects in a build without Firebase, and iOS waits for ever without a network.
    getToken: () => within(TOKEN_TIMEOUT_MS, fetchToken()).catch(() => null),
    onTokenChange(listener) {
      let lastToken: string | undefined;
      // The library also reports every fetch, so a listener that fetches would loop.
      const subscription = Notifications.addPushTokenListener((token) => {
        if (token.data === lastToken) return;
        lastToken = token.data;
        listener(toPushToken(token));
      });
      return () => subscription.remove();
    },
    onArrival(listener) {
      const subscription =
        Notifications.addNotificationReceivedListener(listener);
      return () => subscription.remove();
    },
    onTap(listener) {
      function handleTap({ notification }: Notifications.NotificationResponse) {
        const { identifier, content } = notification.request;
        // Android can deliver one tap twice.
        if (handledTaps.has(identifier)) return;
        handledTaps.add(identifier);
        Notifications.clearLastNotificationResponse();
        listener(content.data);
      }

      const subscription =
        Notifications.addNotificationResponseReceivedListener(handleTap);
      const launchingTap = Notifications.getLastNotificationResponse();
      if (launchingTap) handleTap(launchingTap);
      return () => subscription.remove();
    },
  };
}

// Android 13 shows its permission question only once a channel exists.
async function createChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: t("device:pushChannel"),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

async function fetchToken(): Promise<PushToken> {
  await createChannel();
  return toPushToken(await Notifications.getDevicePushTokenAsync());
}

function toPushToken({ type, data }: Notifications.DevicePushToken): PushToken {
  return { token: data, platform: type === "ios" ? "ios" : "android" };
}

// Android's `status` can read "denied" before the user was ever asked.
function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return "granted";
  return canAskAgain ? "undetermined" : "denied";
}
