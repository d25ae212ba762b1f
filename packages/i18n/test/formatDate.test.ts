import { describe, expect, it } from "vitest";

import {
  formatDateRange,
  formatDay,
  formatDayAndTime,
  formatMonth,
  formatRelativeDay,
  formatSeason,
  formatShortMonth,
  formatShortWeekday,
  formatTime,
  formatTimeRange,
} from "../formatDate";

const TODAY = "2027-01-10";
const plain = (text) => text.replaceAll("\u00a0", " ");

describe("days", () => {
  it("keeps a day and its month on one line", () => {
    expect(formatDay("2027-01-10")).toBe("neděle 10.\u00a01.");
  });

  it("reads the date of a time just after midnight from its wall clock", () => {
    expect(plain(formatDay("2027-01-11T00:30:00+01:00"))).toBe(
      "pondělí 11. 1.",
    );
  });

  it.each([
    ["2027-01-09", "Včera"],
    ["2027-01-10", "Dnes"],
    ["2027-01-11", "Zítra"],
    ["2027-01-08", "Pátek 8. 1."],
    ["2026-12-26", "Sobota 26. 12. 2026"],
  ])("calls %s %s on 10 January", (date, text) => {
    expect(plain(formatRelativeDay(date, TODAY))).toBe(text);
  });

  it("counts weekdays from Monday", () => {
    expect([1, 7].map(formatShortWeekday)).toEqual(["Po", "Ne"]);
  });
});

describe("times", () => {
  it.each([
    ["09:00", "9:00"],
    ["00:05", "0:05"],
    ["2027-07-01T17:30:00+02:00", "17:30"],
  ])("writes %s as %s", (time, text) => {
    expect(formatTime(time)).toBe(text);
  });

  it("joins a start and an end with a dash", () => {
    expect(formatTimeRange("09:00", "10:00")).toBe("9:00–10:00");
  });

  it.each([
    ["2027-01-10T09:00:00+01:00", "Dnes 9:00"],
    ["2027-01-12T18:00:00+01:00", "Úterý 12. 1. v 18:00"],
    ["2027-01-12T14:00:00+01:00", "Úterý 12. 1. ve 14:00"],
  ])("calls %s %s on 10 January", (time, text) => {
    expect(plain(formatDayAndTime(time, TODAY))).toBe(text);
  });

  it("leaves out another year when asked to", () => {
    const text = formatDayAndTime("2026-12-27T09:00:00+01:00", TODAY, {
      hidesYear: true,
    });

    expect(plain(text)).toBe("Neděle 27. 12. v 9:00");
  });
});

describe("periods", () => {
  it.each([
    ["2026-10-01", "2027-04-30", "1. 10. 2026 – 30. 4. 2027"],
    ["2027-01-04", "2027-01-10", "4. 1. – 10. 1. 2027"],
    ["2027-01-04", "2027-01-04", "4. 1. 2027"],
  ])("writes %s to %s as %s", (from, to, text) => {
    expect(plain(formatDateRange({ from, to }))).toBe(text);
  });

  it("titles a month with its year", () => {
    expect(formatMonth("2026-12-20")).toBe("Prosinec 2026");
  });

  it("tells June from July in short", () => {
    expect(["2027-06-01", "2027-07-01"].map(formatShortMonth)).toEqual([
      "čvn",
      "čvc",
    ]);
  });

  it.each([
    ["2026-10-01", "2027-04-30", "2026/27"],
    ["2027-04-01", "2027-09-30", "2027"],
  ])("names the season from %s to %s %s", (from, to, name) => {
    expect(formatSeason({ from, to })).toBe(name);
  });
});
