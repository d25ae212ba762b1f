import { type DateRange, monthOf } from "@lednacek/domain/calendarDate";
import { periodOf, winterOf } from "@lednacek/domain/period";
import type { ExportFormat } from "@lednacek/types/export";
import { useState } from "react";

import { useToday } from "../../api/useToday";

export const EXPORT_SCOPES = ["all", "winter", "year", "custom"] as const;
type ExportScope = (typeof EXPORT_SCOPES)[number];

export function useExportChoices() {
  const today = useToday();
  const [format, setFormat] = useState<ExportFormat>("xls");
  const [scope, setScope] = useState<ExportScope>("all");
  const [customRange, setCustomRange] = useState<DateRange>({
    from: monthOf(today).from,
    to: today,
  });
  const ranges = {
    all: null,
    winter: winterOf(today),
    year: periodOf("year", today),
    custom: customRange,
  };

  function setRange(range: DateRange): void {
    setCustomRange(range);
    setScope("custom");
  }

  return { format, setFormat, scope, setScope, range: ranges[scope], setRange };
}
