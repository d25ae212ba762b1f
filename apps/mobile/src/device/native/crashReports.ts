import type { Device } from "../Device";

type Firebase = typeof import("@react-native-firebase/crashlytics");

export function makeCrashReports(hasFirebase: boolean): Device["crashReports"] {
  if (!hasFirebase) return { enable() {}, disable() {}, record() {} };

  // Not an import: a build without Firebase has no native module for the package to load.
  const firebase: Firebase = require("@react-native-firebase/crashlytics");
  // This first call also installs the handler for uncaught errors.
  const crashlytics = firebase.getCrashlytics();

  return {
    enable(userId) {
      // Crashes are stored even while collection is off, and those may be a child's.
      if (!crashlytics.isCrashlyticsCollectionEnabled) {
        firebase.deleteUnsentReports(crashlytics);
      }
      firebase.setUserId(crashlytics, userId);
      firebase.setCrashlyticsCollectionEnabled(crashlytics, true);
    },
    disable() {
      firebase.setCrashlyticsCollectionEnabled(crashlytics, false);
      firebase.setUserId(crashlytics, "");
    },
    record(error) {
      if (crashlytics.isCrashlyticsCollectionEnabled) {
        firebase.recordError(crashlytics, error);
      }
    },
  };
}
