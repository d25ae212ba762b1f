import type { CheckInResult } from "@lednacek/types/checkIn";
import { onlineManager, useMutation } from "@tanstack/react-query";

import { useApi } from "../../api/useApi";
import { useInvalidate } from "../../api/useInvalidate";
import type { LocationAnswer } from "../../device/Device";
import { useDevice } from "../../device/DeviceContext";

/** The server's answer, or why nothing was sent to it. */
export type Attempt =
  | CheckInResult
  | { outcome: Exclude<LocationAnswer["kind"], "fix"> | "offline" };

/** Each attempt takes a new fix, which is sent once and kept nowhere. */
export function useCheckInAttempt(sessionId: string) {
  const api = useApi();
  const { location } = useDevice();
  const invalidate = useInvalidate("activities", "diary");

  return useMutation({
    async mutationFn(): Promise<Attempt> {
      const answer = await location.getFix();
      if (answer.kind !== "fix") return { outcome: answer.kind };
      if (!onlineManager.isOnline()) return { outcome: "offline" };

      const { lat, lng, accuracy } = answer;
      const { data } = await api.post<CheckInResult>(
        `/sessions/${sessionId}/checkin`,
        { lat, lng, accuracy },
      );
      invalidate();
      return data;
    },
  });
}
