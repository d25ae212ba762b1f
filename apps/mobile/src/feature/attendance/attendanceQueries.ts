import type { DateRange } from "@lednacek/domain/calendarDate";
import { t } from "@lednacek/i18n";
import type { AttendanceGrid } from "@lednacek/types/attendance";
import { useMutation, useQuery } from "@tanstack/react-query";

import { queryRoots } from "../../api/queryKeys";
import { useApi } from "../../api/useApi";
import { useShareDownload } from "../../api/useShareDownload";

const pathOf = (activityId: string) => `/activities/${activityId}/attendance`;

/** Without a range, the grid covers the present season. */
export function useAttendanceGrid(
  activityId: string,
  range: DateRange | undefined,
) {
  const api = useApi();
  return useQuery({
    queryKey: [...queryRoots.activities, activityId, "attendance", range],
    queryFn: async () =>
      (await api.get<AttendanceGrid>(pathOf(activityId), { params: range }))
        .data,
  });
}

export function useShareAttendance(activityId: string) {
  const shareDownload = useShareDownload();
  return useMutation({
    mutationFn: (range: DateRange) =>
      shareDownload({
        path: `${pathOf(activityId)}.csv`,
        params: range,
        name: t("attendance:file.name", range),
        mimeType: "text/csv",
      }),
  });
}
