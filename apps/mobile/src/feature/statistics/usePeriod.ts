import type { CalendarDate } from "@lednacek/domain/calendarDate";
import { isWithin, periodOf, stepPeriod } from "@lednacek/domain/period";
import { EARLIEST_ENTRY_DATE } from "@lednacek/types/diary";
import { useState } from "react";

import { useToday } from "../../api/useToday";

export const PERIOD_CHOICES = ["week", "month", "year", "custom"] as const;
type PeriodChoice = (typeof PERIOD_CHOICES)[number];

export type Period = ReturnType<typeof usePeriod>;

export function usePeriod(firstDate: CalendarDate) {
  const today = useToday();
  const [choice, setChoice] = useState<PeriodChoice>("month");
  const [range, setRange] = useState(() => periodOf("month", firstDate));
  const previous = stepPeriod(range, -1);
  const next = stepPeriod(range, 1);

  /** Stays around the time that is being looked at. */
  function choose(newChoice: PeriodChoice): void {
    setChoice(newChoice);
    if (newChoice === "custom") return;
    const around = [firstDate, today].find((date) => isWithin(range, date));
    setRange(periodOf(newChoice, around ?? range.to));
  }

  return {
    today,
    choice,
    choose,
    range,
    setRange,
    previous,
    next,
    hasPrevious: previous.to >= EARLIEST_ENTRY_DATE,
    hasNext: next.from <= today,
  };
}
