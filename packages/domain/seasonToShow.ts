import type { CalendarDate } from "./calendarDate";

/**
 * The season whose scores show unless another is asked for: the last that has begun, so that
 * between seasons the last ranking stays up. `seasons` may come in any order.
 */
export function seasonToShow<Season extends { startDate: CalendarDate }>(
  seasons: Season[],
  today: CalendarDate,
): Season | undefined {
  const newestFirst = [...seasons].sort((first, second) =>
    second.startDate.localeCompare(first.startDate),
  );
  return (
    newestFirst.find(({ startDate }) => startDate <= today) ??
    newestFirst.at(-1)
  );
}
