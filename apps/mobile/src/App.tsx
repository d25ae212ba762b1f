import "./theme/global.css";

import { i18n } from "@lednacek/i18n";
import { StatusBar } from "expo-status-bar";
import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";

import { QueryProvider } from "./api/QueryProvider";
import { MenuProvider } from "./components/MenuContext";
import { ToastHost } from "./components/ToastHost";
import type { Device } from "./device/Device";
import { DeviceProvider } from "./device/DeviceContext";
import { AuthProvider } from "./feature/auth/AuthContext";
import { Navigation } from "./navigation/Navigation";
import { useFontsSettled } from "./theme/useFontsSettled";

type AppProps = { apiUrl: string; device: Device };

export function App({ apiUrl, device }: AppProps) {
  if (!useFontsSettled()) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <I18nextProvider i18n={i18n}>
            <DeviceProvider device={device}>
              <StatusBar style="auto" />
              <QueryProvider>
                <AuthProvider apiUrl={apiUrl}>
                  <MenuProvider>
                    <Navigation />
                  </MenuProvider>
                </AuthProvider>
              </QueryProvider>
              <ToastHost />
              <device.Overlay />
            </DeviceProvider>
          </I18nextProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
