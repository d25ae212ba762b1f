import type { Report } from "@lednacek/types/report";
import { useMutation } from "@tanstack/react-query";

import { useApi } from "../../api/useApi";

export function useSendReport(activityId: string) {
  const api = useApi();
  return useMutation({
    mutationFn: (report: Report) =>
      api.post(`/activities/${activityId}/reports`, report),
  });
}
