import Constants from "expo-constants";
import { Platform } from "react-native";

import type { Services } from "../Services";

const DEVELOPMENT_API_PORT = 3000;

export function readServices(): Services {
  return Constants.expoConfig?.extra?.[Platform.OS];
}

export function readApiUrl(): string {
  // Not from `process.env`, where Metro's cache could bake in an earlier build's address.
  const apiUrl: string | undefined = Constants.expoConfig?.extra?.apiUrl;
  if (apiUrl) return apiUrl.replace(/\/$/, "");

  // Only a development build gets here. Its server runs on the machine that runs Metro.
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "");
  return `http://${metroHost ?? "localhost"}:${DEVELOPMENT_API_PORT}`;
}
