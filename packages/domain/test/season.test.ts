import { describe, expect, it } from "vitest";

import {
  needsNewSeason,
  seasonInPlay,
  suggestFirstSeason,
  suggestNextSeason,
} from "../season";

const dates = (startDate: string, endDate: string) => ({ startDate, endDate });
const thisWinter = dates("2026-11-01", "2027-03-31");
const nextWinter = dates("2027-11-01", "2028-03-31");

describe("the season in play", () => {
  it.each([
    ["the running one, to its last day", "2027-03-31", thisWinter],
    ["the coming one during a break", "2027-04-01", nextWinter],
    ["the last one when all are over", "2028-06-01", nextWinter],
  ])("is %s", (_, today, expected) => {
    expect(seasonInPlay([thisWinter, nextWinter], today)).toBe(expected);
  });
});

it.each([
  ["2027-03-09", false],
  ["2027-03-10", true],
  ["2027-08-01", true],
])("on %s, asking for a season to follow 31 March is %s", (today, expected) => {
  expect(needsNewSeason("2027-03-31", today)).toBe(expected);
});

describe("a first season is suggested", () => {
  it("until the end of April for cold water", () => {
    expect(suggestFirstSeason("coldWater", "2027-01-09")).toEqual(
      dates("2027-01-09", "2027-04-30"),
    );
  });

  it("until next year's April when this one is nearly over", () => {
    expect(suggestFirstSeason("coldWater", "2027-04-20")).toEqual(
      dates("2027-04-20", "2028-04-30"),
    );
  });

  it("for a year for any other activity", () => {
    expect(suggestFirstSeason("other", "2027-01-09")).toEqual(
      dates("2027-01-09", "2028-01-08"),
    );
  });
});

describe("the next season is suggested", () => {
  it("on the same dates a year later", () => {
    expect(suggestNextSeason(thisWinter, "2027-03-20")).toEqual(nextWinter);
  });

  it("past the years in which the group did not meet", () => {
    expect(suggestNextSeason(thisWinter, "2029-09-01")).toEqual(
      dates("2029-11-01", "2030-03-31"),
    );
  });

  it("straight after a season of more than a year", () => {
    expect(
      suggestNextSeason(dates("2026-01-01", "2027-06-30"), "2027-06-20"),
    ).toEqual(dates("2027-07-01", "2028-06-30"));
  });
});
