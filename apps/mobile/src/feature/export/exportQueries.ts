import type { OpenDateRange } from "@lednacek/types/dateFields";
import {
  EXPORT_MIME_TYPES,
  type ExportCount,
  type ExportQuery,
  exportFileName,
} from "@lednacek/types/export";
import { useMutation, useQuery } from "@tanstack/react-query";

import { queryRoots } from "../../api/queryKeys";
import { useApi } from "../../api/useApi";
import { useShareDownload } from "../../api/useShareDownload";

export function useExportCount(range: OpenDateRange) {
  const api = useApi();
  return useQuery({
    queryKey: [...queryRoots.diary, "exportCount", range],
    queryFn: async () =>
      (await api.get<ExportCount>("/export/count", { params: range })).data
        .count,
  });
}

export function useShareExport() {
  const shareDownload = useShareDownload();
  return useMutation({
    mutationFn: (query: ExportQuery) =>
      shareDownload({
        path: "/export",
        params: query,
        name: exportFileName(query),
        mimeType: EXPORT_MIME_TYPES[query.format],
      }),
  });
}
