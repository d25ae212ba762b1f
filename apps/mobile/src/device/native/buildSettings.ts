import Constants from "expo-constants";
import { Platform } from "react-native";

import type { Services } from "../Services";

const DEVELOPMENT_API_PORT = 3000;

export function readServices(): Services {
  return Constants.expoConfig?.extra?.[Platform.OS];
}

export function readApiUrl(): string {
  if (process.env.EXPO_PUBLIC_API_URL)
    return process.env.EXPO_PUBLIC_API_URL.replace(/\/$/, "");

  // Only a development build gets here. Its server runs on the machine that runs Metro.
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "");
  return `http://${metroHost ?? "localhost"}:${DEVELOPMENT_API_PORT}`;
}
