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
import { DeviceProvider, useDevice } from "./device/DeviceContext";
import { AuthProvider } from "./feature/auth/AuthContext";
import { Navigation } from "./navigation/Navigation";
import { useFontsSettled } from "./theme/useFontsSettled";

type AppProps = { apiUrl: string; device: Device };

/** The splash stays until the first view is drawn, which waits for the fonts and the stored sign-in. */
export function App({ apiUrl, device }: AppProps) {
  const areFontsSettled = useFontsSettled();

  return (
    <I18nextProvider i18n={i18n}>
      <DeviceProvider device={device}>
        <QueryProvider>
          <AuthProvider apiUrl={apiUrl}>
            {areFontsSettled && <RootView />}
          </AuthProvider>
        </QueryProvider>
      </DeviceProvider>
    </I18nextProvider>
  );
}

function RootView() {
  const { Overlay } = useDevice();

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <MenuProvider>
            <Navigation />
          </MenuProvider>
          <ToastHost />
          <Overlay />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
