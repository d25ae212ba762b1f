import fc from "fast-check";
import { expect, it } from "vitest";

import { addMinutes } from "../pragueTime";
import { isReminderDue, LONGEST_REMINDER_LEAD_MIN } from "../reminder";

it.each([
  ["2027-01-13T17:30+01:00", "2027-01-13T15:30+01:00"],
  ["2027-01-16T09:00+01:00", "2027-01-16T07:00+01:00"],
  ["2027-01-16T08:00+01:00", "2027-01-15T19:00+01:00"],
  ["2027-01-16T23:30+01:00", "2027-01-16T19:00+01:00"],
  ["2027-01-17T00:30+01:00", "2027-01-16T19:00+01:00"],
  ["2026-10-25T08:00+01:00", "2026-10-24T19:00+02:00"],
])("reminds of a session at %s from %s", (start, from) => {
  const minuteEarlier = addMinutes(new Date(from), -1);

  expect(isReminderDue(new Date(start), minuteEarlier)).toBe(false);
  expect(isReminderDue(new Date(start), new Date(from))).toBe(true);
});

it("holds a late reminder through the night", () => {
  const start = new Date("2027-01-16T08:00+01:00");

  expect(isReminderDue(start, new Date("2027-01-15T23:00+01:00"))).toBe(false);
  expect(isReminderDue(start, new Date("2027-01-16T07:00+01:00"))).toBe(true);
});

it("does not remind of a session that has started", () => {
  const start = new Date("2027-01-16T08:00+01:00");

  expect(isReminderDue(start, start)).toBe(false);
});

it("never reminds earlier than the longest lead", () => {
  const starts = fc.date({
    min: new Date("2026-10-24"),
    max: new Date("2026-10-26"),
    noInvalidDate: true,
  });

  fc.assert(
    fc.property(
      starts,
      (start) =>
        !isReminderDue(start, addMinutes(start, -LONGEST_REMINDER_LEAD_MIN)),
    ),
    { seed: 1, numRuns: 500 },
  );
});
