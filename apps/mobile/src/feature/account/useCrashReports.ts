import { useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect } from "react";

import { problemOf } from "../../api/apiProblem";
import { useDevice } from "../../device/DeviceContext";
import { useAuth } from "../auth/AuthContext";
import { useUser } from "../auth/authQueries";

/** Keeps the kind of error and where it arose. Its message and properties may quote a user's data. */
function withoutData(thrown: unknown): Error {
  if (!(thrown instanceof Error)) return new Error(typeof thrown);
  const frames =
    thrown.stack?.replace(thrown.message, "").match(/^ +at .*$/gm) ?? [];
  const error = new Error(thrown.name);
  error.stack = [thrown.name, ...frames].join("\n");
  return error;
}

/** Turns reports on for a user of 16 or over and off for anybody else. Gives a way to send one. */
export function useCrashReports() {
  const { crashReports } = useDevice();
  const { isSignedIn } = useAuth();
  const user = useUser();
  const mutations = useQueryClient().getMutationCache();
  const isLoading = isSignedIn && !user;
  const reporterId =
    isSignedIn && user?.guardianState === null ? user.id : undefined;

  useEffect(() => {
    // The last run's crash is sent at launch, and turning reports off now would lose it.
    if (isLoading) return;
    if (reporterId) crashReports.enable(reporterId);
    else crashReports.disable();
  }, [crashReports, isLoading, reporterId]);

  const report = useCallback(
    (thrown: unknown) => crashReports.record(withoutData(thrown)),
    [crashReports],
  );

  // A refusal or a bad connection is no fault of the app's. Any other failed save is.
  useEffect(
    () =>
      mutations.subscribe((event) => {
        if (event.type !== "updated" || event.action.type !== "error") return;
        const { error } = event.action;
        if (problemOf(error).kind === "unexpected") report(error);
      }),
    [mutations, report],
  );

  return report;
}
