import * as firebase from "@react-native-firebase/crashlytics";

import { makeCrashReports } from "../crashReports";

jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: jest.fn(),
  setCrashlyticsCollectionEnabled: (state, isCrashlyticsCollectionEnabled) =>
    Object.assign(state, { isCrashlyticsCollectionEnabled }),
  setUserId: (state, userId) => Object.assign(state, { userId }),
  deleteUnsentReports: (state) => state.unsent.splice(0),
  recordError: (state, error) => state.unsent.push(error),
}));

function crashlytics({ isOn, unsent = [] }) {
  const state = { isCrashlyticsCollectionEnabled: isOn, unsent };
  firebase.getCrashlytics.mockReturnValue(state);
  return state;
}

function errorQuotingData() {
  return Object.assign(new TypeError("No map of 50.00072"), {
    config: { data: "jana@example.com" },
  });
}

function recorded(thrown) {
  const state = crashlytics({ isOn: true });
  makeCrashReports(true).record(thrown);
  return state.unsent[0];
}

function leftUncaught(thrown) {
  const crashlyticsHandler = jest.fn();
  crashlytics({ isOn: true });
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
  const release = jest.replaceProperty(globalThis, "__DEV__", false);
  makeCrashReports(true);
  release.restore();

  ErrorUtils.getGlobalHandler()(thrown, true);
  return crashlyticsHandler.mock.lastCall[0];
}

describe.each([
  ["a recorded error", recorded],
  ["an uncaught error", leftUncaught],
])("the report of %s", (_kind, reportOf) => {
  it("says where it arose", () => {
    expect(reportOf(errorQuotingData()).stack).toMatch(
      /^TypeError\n +at .*errorQuotingData/,
    );
  });

  it("holds neither its message nor its properties", () => {
    const report = reportOf(errorQuotingData());

    expect(JSON.stringify([report, report.message, report.stack])).not.toMatch(
      /50\.00072|jana@/,
    );
  });

  it("holds only the type of a thrown text", () => {
    expect(reportOf("jana@example.com").message).toBe("string");
  });
});

it("collects under the user's id once enabled", () => {
  const state = crashlytics({ isOn: false });

  makeCrashReports(true).enable("user-1");

  expect(state).toMatchObject({
    userId: "user-1",
    isCrashlyticsCollectionEnabled: true,
  });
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
