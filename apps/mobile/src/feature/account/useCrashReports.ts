import { useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { problemOf } from "../../api/apiProblem";
import { useDevice } from "../../device/DeviceContext";
import { useAuth } from "../auth/AuthContext";
import { useUser } from "../auth/authQueries";

/** Turns reports on for a user of 16 or over and off for anybody else. */
export function useCrashReports(): void {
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

  // A refusal or a bad connection is no fault of the app's. Any other failed save is.
  useEffect(
    () =>
      mutations.subscribe((event) => {
        if (event.type !== "updated" || event.action.type !== "error") return;
        const { error } = event.action;
        if (problemOf(error).kind === "unexpected") crashReports.record(error);
      }),
    [mutations, crashReports],
  );
}
