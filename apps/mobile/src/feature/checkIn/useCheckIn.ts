import { t } from "@lednacek/i18n";
import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

import { problemOf } from "../../api/apiProblem";
import { useDevice } from "../../device/DeviceContext";
import { useHome } from "../home/homeQueries";
import { type Attempt, useCheckInAttempt } from "./checkInQueries";
import { useSettingsVisit } from "./useSettingsVisit";

export type CheckInState =
  Attempt | { outcome: "checking" } | { outcome: "failed"; message: string };

export type Outcome = CheckInState["outcome"];

export function isSuccess(outcome: Outcome): boolean {
  return outcome === "confirmed" || outcome === "alreadyConfirmed";
}

function stateOf(
  attempt: Attempt | undefined,
  error: Error | null,
): CheckInState {
  if (error) return { outcome: "failed", message: problemOf(error).message };
  return attempt ?? { outcome: "checking" };
}

/** Starts as the screen opens: the tap that led here was the check-in. */
export function useCheckIn(sessionId: string) {
  const { haptics } = useDevice();
  const { mutate, data, error } = useCheckInAttempt(sessionId);
  const openSettings = useSettingsVisit(mutate);
  const state = stateOf(data, error);
  const { outcome } = state;

  useEffect(() => mutate(), [mutate]);

  useEffect(() => {
    if (outcome === "checking") return;
    AccessibilityInfo.announceForAccessibility(t(`checkIn:titles.${outcome}`));
    if (isSuccess(outcome)) haptics.success();
    else haptics.warning();
  }, [outcome, haptics]);

  // Home holds every session that can be open, and a check-in reloads it.
  const isThisSession = ({ id }: { id: string }) => id === sessionId;
  const activity = useHome().data?.activities.find(({ sessions }) =>
    sessions.some(isThisSession),
  );

  return {
    state,
    retry: () => mutate(),
    openSettings,
    activity,
    session: activity?.sessions.find(isThisSession),
  };
}
