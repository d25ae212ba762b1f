import type { Device } from "../Device";
import { withoutData } from "./withoutData";

type Firebase = typeof import("@react-native-firebase/crashlytics");

/** Crashlytics' handler for uncaught errors sends whatever it is given. */
function stripUncaughtErrors(): void {
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((thrown, isFatal) =>
    report(withoutData(thrown), isFatal),
  );
}

export function makeCrashReports(hasFirebase: boolean): Device["crashReports"] {
  if (!hasFirebase) return { enable() {}, disable() {}, record() {} };

  // Not an import: a build without Firebase has no native module for the package to load.
  const firebase: Firebase = require("@react-native-firebase/crashlytics");
  // This first call also installs the handler for uncaught errors.
  const crashlytics = firebase.getCrashlytics();
  // A debug build sends nothing, and its developer needs the message.
  if (!__DEV__) stripUncaughtErrors();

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
        firebase.recordError(crashlytics, withoutData(error));
      }
    },
  };
}
