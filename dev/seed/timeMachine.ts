import { makeApp } from "@lednacek/backend/app";
import type { Dependencies } from "@lednacek/backend/dependencies";
import { type CalendarDate, shiftDate } from "@lednacek/domain/calendarDate";
import { pragueInstant, toPragueDate } from "@lednacek/domain/pragueTime";

import { sendToApp } from "../testing/sendToApp";
import type { TestRequest } from "../testing/testServer";

export type TimeMachine = ReturnType<typeof makeTimeMachine>;

/** The real API on a clock that the seed moves, so its history obeys every rule. */
export function makeTimeMachine(dependencies: Dependencies) {
  const present = dependencies.clock();
  let now = present;
  const app = makeApp({ ...dependencies, clock: () => now });

  /** A date counted from today: -1 is yesterday. */
  const day = (offset: number): CalendarDate =>
    shiftDate(toPragueDate(present), offset, "day");

  return {
    present,
    day,
    send: (request: TestRequest) => sendToApp(app, request),
    goTo(time: Date | string): void {
      now = new Date(time);
    },
    goToDay(offset: number): void {
      now = pragueInstant(day(offset), "20:15");
    },
  };
}
