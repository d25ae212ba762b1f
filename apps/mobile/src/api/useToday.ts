import { type CalendarDate, datePart } from "@lednacek/domain/calendarDate";

import { usePragueNow } from "./usePragueNow";

export function useToday(): CalendarDate {
  return datePart(usePragueNow());
}
