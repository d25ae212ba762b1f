import * as firebase from "@react-native-firebase/crashlytics";

import { makeCrashReports } from "../crashReports";

jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(),
  setCrashlyticsCollectionEnabled: (state, isCrashlyticsCollectionEnabled) =>
    Object.assign(state, { isCrashlyticsCollectionEnabled }),
  setUserId: (state, userId) => Object.assign(state, { userId }),
  deleteUnsentReports: (state) => state.unsent.splice(0),
  recordError: (state, error) => state.unsent.push(error.message),
}));

function crashlytics({ isOn, unsent = [] }) {
  const state = { isCrashlyticsCollectionEnabled: isOn, unsent };
  firebase.getCrashlytics.mockReturnValue(state);
  return state;
}

it("records an error under the user's id once enabled", () => {
  const state = crashlytics({ isOn: false });
  const reports = makeCrashReports(true);

  reports.enable("user-1");
  reports.record(new Error("render failed"));

  expect(state).toMatchObject({ userId: "user-1", unsent: ["render failed"] });
});

it("records nothing once disabled", () => {
  const state = crashlytics({ isOn: true });
  const reports = makeCrashReports(true);

  reports.disable();
  reports.record(new Error("render failed"));

  expect(state.unsent).toEqual([]);
});

it("drops crashes from the time when collection was off", () => {
  const state = crashlytics({ isOn: false, unsent: ["a child's crash"] });

  makeCrashReports(true).enable("parent");

  expect(state.unsent).toEqual([]);
});

it("keeps an adult's crash from the last launch", () => {
  const state = crashlytics({ isOn: true, unsent: ["last crash"] });

  makeCrashReports(true).enable("user-1");

  expect(state.unsent).toEqual(["last crash"]);
});

it("leaves Firebase alone in a build without it", () => {
  const state = crashlytics({ isOn: false });

  makeCrashReports(false).enable("user-1");

  expect(state.isCrashlyticsCollectionEnabled).toBe(false);
});
