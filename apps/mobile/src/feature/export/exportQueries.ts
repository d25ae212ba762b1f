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
import { useDevice } from "../../device/DeviceContext";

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
  const api = useApi();
  const { share } = useDevice();
  return useMutation({
    async mutationFn(query: ExportQuery) {
      const { data } = await api.get<ArrayBuffer>("/export", {
        params: query,
        responseType: "arraybuffer",
      });
      await share.file({
        name: exportFileName(query),
        mimeType: EXPORT_MIME_TYPES[query.format],
        bytes: new Uint8Array(data),
      });
    },
  });
}
