import { expect, it } from "vitest";

import { currentStreak, longestStreak } from "../weekStreak";

it("counts weeks from Monday, across a new year", () => {
  expect(longestStreak(["2026-12-27", "2027-01-03", "2027-01-06"])).toBe(3);
});

it("counts a Monday and its Sunday as one week", () => {
  expect(longestStreak(["2027-01-04", "2027-01-10"])).toBe(1);
});

it("takes the longer of two streaks that an empty week divides", () => {
  expect(longestStreak(["2026-12-01", "2026-12-08", "2026-12-22"])).toBe(2);
});

it("has no streak without entries", () => {
  expect(longestStreak([])).toBe(0);
});

it("keeps the current streak while this week is still empty", () => {
  expect(currentStreak(["2026-12-26", "2027-01-02"], "2027-01-10").weeks).toBe(
    2,
  );
});

it("ends the current streak once a whole week has passed without an entry", () => {
  expect(currentStreak(["2026-12-26", "2027-01-02"], "2027-01-11").weeks).toBe(
    0,
  );
});

it("marks the recent weeks that have an entry, this week last", () => {
  const { recentWeeks } = currentStreak(
    ["2026-12-26", "2027-01-04"],
    "2027-01-09",
  );

  expect(recentWeeks.slice(-4)).toEqual([false, true, false, true]);
});
