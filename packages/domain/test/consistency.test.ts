import fc from "fast-check";
import { expect, it } from "vitest";

import {
  byConsistency,
  markOf,
  percentOf,
  periodInSeason,
  scoreOf,
} from "../consistency";

const hour = (number: number) => new Date(Date.UTC(2026, 10, 1, number));
const standing = (attended: number, held: number, joinedHour = 0) => ({
  attended,
  held,
  joinedAt: hour(joinedHour),
});

it.each([
  [
    "the exact fraction, though both show 67 %",
    standing(37, 55),
    standing(40, 60),
  ],
  [
    "more sessions attended, at the same fraction",
    standing(28, 28, 9),
    standing(12, 12, 1),
  ],
  [
    "the earlier joining, at the same count",
    standing(4, 5, 1),
    standing(4, 5, 9),
  ],
  ["any score before none", standing(0, 5, 9), standing(0, 0, 1)],
])("ranks by %s", (_rule, higher, lower) => {
  expect([lower, higher].sort(byConsistency)).toEqual([higher, lower]);
});

it("has no percentage while nothing has been held", () => {
  expect(percentOf({ attended: 0, held: 0 })).toBeNull();
});

it("keeps a session cancelled before a member joined out of their history", () => {
  const session = {
    startsAt: hour(8),
    closesAt: hour(10),
    cancelReason: "Led",
  };
  const period = { joinedAt: hour(12), leftAt: null };

  expect(markOf(session, null, period, hour(20))).toBe("uncounted");
});

const anyHour = fc.integer({ min: -50, max: 250 });
const anySession = fc
  .record({
    start: anyHour,
    cancelReason: fc.option(fc.constant("Led")),
    source: fc.constantFrom(null, "checkIn", "administrator"),
  })
  .map(({ start, ...session }) => ({
    ...session,
    startsAt: hour(start),
    closesAt: hour(start + 2),
  }));
const anyPeriod = fc
  .tuple(anyHour, fc.option(fc.nat(100)))
  .map(([start, length]) => ({
    joinedAt: hour(start),
    leftAt: length === null ? null : hour(start + length),
  }));

it("keeps every score within 0 to 100 %, whatever happened in the season", () => {
  const property = fc.property(
    fc.array(anySession, { maxLength: 40 }),
    fc.array(anyPeriod, { maxLength: 3 }),
    anyHour,
    (sessions, periods, now) => {
      const period = periodInSeason(periods, {
        start: hour(0),
        end: hour(200),
      });
      const marks = sessions.map((session) =>
        markOf(session, session.source, period, hour(now)),
      );

      const percent = percentOf(scoreOf(marks)) ?? 0;

      expect(percent).toBeGreaterThanOrEqual(0);
      expect(percent).toBeLessThanOrEqual(100);
    },
  );

  fc.assert(property, { seed: 2027, numRuns: 500 });
});
