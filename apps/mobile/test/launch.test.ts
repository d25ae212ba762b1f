import { renderAsync, screen } from "@testing-library/react-native";
import { createElement } from "react";
import { AppRegistry } from "react-native";

jest.mock("expo-constants", () => {
  const none = { hasMapsKey: false, hasFirebase: false };
  const extra = {
    apiUrl: "https://lednacek.example",
    android: none,
    ios: none,
  };
  return {
    ...jest.requireActual("expo-constants"),
    __esModule: true,
    default: { expoConfig: { extra } },
  };
});

// The native halves that jest-expo lacks, or that answer there unlike on a phone.
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-media-library", () => ({}));
jest.mock("expo-linking", () => ({
  ...jest.requireActual("expo-linking"),
  getLinkingURL: () => null,
}));
jest.mock("expo-notifications", () => ({
  setNotificationHandler() {},
  addNotificationReceivedListener: () => ({ remove() {} }),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
  getLastNotificationResponse: () => null,
}));
jest.mock("expo-secure-store", () => ({ getItemAsync: async () => null }));
jest.mock("react-native-maps", () => ({}));

// jest-expo finds a native module's mock by its caller, deeper in the stack than `setUp.ts` keeps.
Error.stackTraceLimit = 10;

it("starts from the production entry with no Firebase files, Maps key or Google client id", async () => {
  const register = jest.spyOn(AppRegistry, "registerComponent");
  require("../index");
  const [, getRoot] = register.mock.lastCall;

  await renderAsync(createElement(getRoot()));

  expect(
    await screen.findByRole("button", { name: "Přihlásit se" }),
  ).toBeOnTheScreen();
});
