import fc from "fast-check";
import { describe, expect, it } from "vitest";

import { daysBetween, shiftDate, weekdayOf } from "../calendarDate";
import { sessionIdOf, sessionTimesOf, weeklySessions } from "../schedule";

const WINDOW = { checkInBeforeMin: 30, checkInAfterMin: 60 };

const weekly = (weekday: number, startTime: string, durationMin = 60) => ({
  weekday,
  startTime,
  durationMin,
});

function startsOf(
  rules: ReturnType<typeof weekly>[],
  from: string,
  to: string,
) {
  return weeklySessions(rules, { from, to }, WINDOW).map(
    ({ startsAt }) => `${startsAt.toISOString().slice(0, 16)}Z`,
  );
}

it("gives 21 Saturdays from November to March", () => {
  const starts = startsOf([weekly(6, "08:00")], "2026-11-01", "2027-03-31");

  expect([starts.length, starts[0], starts.at(-1)]).toEqual([
    21,
    "2026-11-07T07:00Z",
    "2027-03-27T07:00Z",
  ]);
});

it("keeps the local time when summer time ends", () => {
  expect(startsOf([weekly(6, "08:00")], "2026-10-24", "2026-10-31")).toEqual([
    "2026-10-24T06:00Z",
    "2026-10-31T07:00Z",
  ]);
});

it("takes the first of a repeated time", () => {
  expect(startsOf([weekly(7, "02:30")], "2026-10-25", "2026-10-25")).toEqual([
    "2026-10-25T00:30Z",
  ]);
});

it("moves a skipped time forward", () => {
  expect(startsOf([weekly(7, "02:30")], "2027-03-28", "2027-03-28")).toEqual([
    "2027-03-28T01:30Z",
  ]);
});

it("makes one session of a skipped time and the time it moves to", () => {
  const rules = [weekly(7, "02:30"), weekly(7, "03:30")];

  expect(startsOf(rules, "2027-03-28", "2027-03-28")).toEqual([
    "2027-03-28T01:30Z",
  ]);
});

it("includes a session that starts on the season's last night", () => {
  expect(
    startsOf([weekly(3, "23:30", 120)], "2027-03-30", "2027-03-31"),
  ).toEqual(["2027-03-31T21:30Z"]);
});

it("opens the window before the start and closes it after the end", () => {
  const slot = { date: "2027-01-09", startTime: "08:00", durationMin: 45 };

  expect(sessionTimesOf(slot, WINDOW)).toMatchObject({
    opensAt: new Date("2027-01-09T07:30+01:00"),
    closesAt: new Date("2027-01-09T09:45+01:00"),
  });
});

describe("any rule in any season", () => {
  const twoDigits = (max: number) =>
    fc.integer({ min: 0, max }).map((value) => String(value).padStart(2, "0"));
  const rule = fc.record({
    weekday: fc.oneof(fc.constant(7), fc.integer({ min: 1, max: 7 })),
    startTime: fc
      .tuple(fc.oneof(twoDigits(3), twoDigits(23)), twoDigits(59))
      .map((parts) => parts.join(":")),
    durationMin: fc.integer({ min: 10, max: 600 }),
  });
  // At least 220 days, so that each season holds a clock change.
  const season = fc
    .tuple(fc.nat(3650), fc.integer({ min: 220, max: 730 }))
    .map(([offset, length]) => ({
      from: shiftDate("2026-01-01", offset, "day"),
      to: shiftDate("2026-01-01", offset + length, "day"),
    }));
  const seeded = { seed: 20270109, numRuns: 60 };

  const wallClock = new Intl.DateTimeFormat("sv", {
    timeZone: "Europe/Prague",
    dateStyle: "short",
    timeStyle: "short",
  });
  const clocksGoForwardOn = (date: string) =>
    weekdayOf(date) === 7 && /-03-(2[5-9]|3)/.test(date);

  it("gives a session on each of its weekdays and on no other day", () => {
    fc.assert(
      fc.property(rule, season, (rule, { from, to }) => {
        const days = Array.from(
          { length: daysBetween(from, to) + 1 },
          (_, day) => shiftDate(from, day, "day"),
        );

        const sessions = weeklySessions([rule], { from, to }, WINDOW);

        expect(sessions.map(({ date }) => date)).toEqual(
          days.filter((date) => weekdayOf(date) === rule.weekday),
        );
      }),
      seeded,
    );
  });

  it("starts when Prague's clocks show its time, or an hour later if they skip it", () => {
    fc.assert(
      fc.property(rule, season, (rule, dates) => {
        for (const { date, startsAt } of weeklySessions(
          [rule],
          dates,
          WINDOW,
        )) {
          const time = clocksGoForwardOn(date)
            ? rule.startTime.replace(/^02/, "03")
            : rule.startTime;
          expect(wallClock.format(startsAt)).toBe(`${date} ${time}`);
        }
      }),
      seeded,
    );
  });

  it("lasts its real minutes, through a clock change too", () => {
    fc.assert(
      fc.property(rule, season, (rule, dates) => {
        for (const { startsAt, endsAt } of weeklySessions(
          [rule],
          dates,
          WINDOW,
        ))
          expect(endsAt.getTime() - startsAt.getTime()).toBe(
            rule.durationMin * 60_000,
          );
      }),
      seeded,
    );
  });

  it("never gives two sessions one id", () => {
    fc.assert(
      fc.property(fc.array(rule, { maxLength: 5 }), season, (rules, dates) => {
        const ids = weeklySessions(rules, dates, WINDOW).map(({ startsAt }) =>
          sessionIdOf("club", startsAt),
        );

        expect(new Set(ids).size).toBe(ids.length);
      }),
      seeded,
    );
  });
});
