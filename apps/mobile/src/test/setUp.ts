import { configure } from "@testing-library/react-native";

// Hermes has none, so the tests must not lean on Node's.
Reflect.deleteProperty(Intl, "PluralRules");

jest.mock("react-native-keyboard-controller", () =>
  require("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// Jest lays nothing out. FlashList's own jestSetup does the same, but is broken in 2.0.2.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual(
      "@shopify/flash-list/dist/recyclerview/utils/measureLayout",
    ),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(60),
  };
});

// React records a stack for each element, and Jest's hundred frames make that slow.
Error.stackTraceLimit = 3;

// React reads the time for each component, and the preset's mock would keep every call.
performance.now = Date.now;

// A screen is compiled when it first opens, which takes a while on a busy machine.
configure({ asyncUtilTimeout: 60_000 });

// Real replies arrive when they please, so React renders on its own schedule and tests wait.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// The timers that the cache, toasts and animations leave behind would keep the file's whole app
// in memory, and Jest from exiting.
const timers = [];
for (const name of ["setTimeout", "setInterval"]) {
  const startTimer = globalThis[name];
  globalThis[name] = (...settings) => {
    const timer = startTimer(...settings).unref();
    timers.push(timer);
    return timer;
  };
}
afterAll(() => {
  for (const timer of timers) clearTimeout(timer);
});
