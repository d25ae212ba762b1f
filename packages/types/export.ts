import { t } from "@lednacek/i18n";
import { z } from "zod";

import { openDateRangeSchema } from "./dateFields";

export const EXPORT_FORMATS = ["xls", "csv", "tsv", "json"] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const EXPORT_MIME_TYPES: Record<ExportFormat, string> = {
  xls: "application/vnd.ms-excel",
  csv: "text/csv",
  tsv: "text/tab-separated-values",
  json: "application/json",
};

export const exportQuerySchema = openDateRangeSchema.safeExtend({
  format: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(EXPORT_FORMATS, t("export:refusal.format"))),
});
export type ExportQuery = z.infer<typeof exportQuerySchema>;

export type ExportCount = { count: number };

export function exportFileName({ format, from, to }: ExportQuery): string {
  const parts = [
    t("export:file.name"),
    from && t("export:file.from", { from }),
    to && t("export:file.to", { to }),
  ];
  return `${parts.filter(Boolean).join("-")}.${format}`;
}
