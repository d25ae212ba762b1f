import fc from "fast-check";
import { expect, it } from "vitest";

import { shiftDate } from "../calendarDate";
import { chartUnitOf, slotsOf, stepPeriod, winterOf } from "../period";

it.each([
  ["2026-10-01", "2026-10-01", "2027-04-30"],
  ["2027-01-09", "2026-10-01", "2027-04-30"],
  ["2027-09-30", "2026-10-01", "2027-04-30"],
  ["2027-10-01", "2027-10-01", "2028-04-30"],
])("on %s offers the winter from %s to %s", (date, from, to) => {
  expect(winterOf(date)).toEqual({ from, to });
});

it.each([
  ["week", "2027-01-04", "2027-01-10", "2026-12-28", "2027-01-03"],
  ["month", "2028-03-01", "2028-03-31", "2028-02-01", "2028-02-29"],
  ["year", "2029-01-01", "2029-12-31", "2028-01-01", "2028-12-31"],
  ["winter", "2026-10-01", "2027-04-30", "2025-10-01", "2026-04-30"],
  ["ten days", "2027-01-05", "2027-01-14", "2026-12-26", "2027-01-04"],
])("steps back to the %s before", (_kind, from, to, earlierFrom, earlierTo) => {
  expect(stepPeriod({ from, to }, -1)).toEqual({
    from: earlierFrom,
    to: earlierTo,
  });
});

it("steps forward from February to the whole of March", () => {
  expect(stepPeriod({ from: "2027-02-01", to: "2027-02-28" }, 1)).toEqual({
    from: "2027-03-01",
    to: "2027-03-31",
  });
});

it.each([
  ["a month", "day", "2027-01-01", "2027-01-31"],
  ["a winter", "week", "2026-10-01", "2027-04-30"],
  ["a year", "month", "2027-01-01", "2027-12-31"],
  ["a decade", "year", "2018-01-01", "2027-12-31"],
])("charts %s by the %s", (_name, unit, from, to) => {
  expect(chartUnitOf({ from, to })).toBe(unit);
});

it("cuts the first and the last week at the ends of the range", () => {
  expect(slotsOf({ from: "2027-01-01", to: "2027-01-12" }, "week")).toEqual([
    { from: "2027-01-01", to: "2027-01-03" },
    { from: "2027-01-04", to: "2027-01-10" },
    { from: "2027-01-11", to: "2027-01-12" },
  ]);
});

it("covers any range with slots that neither overlap nor leave a gap", () => {
  fc.assert(
    fc.property(fc.nat(2000), fc.nat(2000), (offset, length) => {
      const from = shiftDate("2020-01-01", offset, "day");
      const range = { from, to: shiftDate(from, length, "day") };

      const slots = slotsOf(range, chartUnitOf(range));

      const dayAfter = ({ to }: { to: string }) => shiftDate(to, 1, "day");
      expect([...slots.map((slot) => slot.from), dayAfter(range)]).toEqual([
        from,
        ...slots.map(dayAfter),
      ]);
    }),
    { seed: 2027 },
  );
});
