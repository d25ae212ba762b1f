import { describe, expect, it } from "vitest";

import {
  formatChange,
  formatDistance,
  formatDuration,
  formatMetres,
  formatNumber,
  formatPercent,
  formatTemperature,
  formatTemperatureRange,
} from "../formatNumber";

const unbroken = (text) => text.replaceAll(" ", "\u00a0");

describe("numbers", () => {
  it("groups thousands and leaves the decimals whole", () => {
    expect(formatNumber(1234567.1234, 4)).toBe(unbroken("1 234 567,1234"));
  });

  it("rounds a half away from zero", () => {
    expect([4.35, -4.35].map((value) => formatNumber(value, 1))).toEqual([
      "4,4",
      "−4,4",
    ]);
  });

  it.each([
    [1.6, "+1,6"],
    [-0.4, "−0,4"],
    [0.04, "0,0"],
    [-0.04, "0,0"],
  ])("writes a change of %d as %s", (value, text) => {
    expect(formatChange(value)).toBe(text);
  });

  it("writes a percentage as a whole number", () => {
    expect(formatPercent(85.7)).toBe(unbroken("86 %"));
  });
});

describe("temperatures", () => {
  it.each([
    [4.5, "4,5 °C"],
    [-4, "−4,0 °C"],
    [0, "0,0 °C"],
  ])("writes %d as %s", (celsius, text) => {
    expect(formatTemperature(celsius)).toBe(unbroken(text));
  });

  it("names the unit once in a range", () => {
    expect(formatTemperatureRange(3.4, 6.8)).toBe("3,4 až 6,8\u00a0°C");
  });

  it("writes a range of one value as that value", () => {
    expect(formatTemperatureRange(4, 4)).toBe(unbroken("4,0 °C"));
  });
});

describe("lengths", () => {
  it("keeps a swum distance in metres", () => {
    expect(formatMetres(1050)).toBe(unbroken("1 050 m"));
  });

  it.each([
    [320, "320 m"],
    [999.6, "1,0 km"],
    [2000, "2,0 km"],
    [186_400, "186 km"],
  ])("writes %d metres away as %s", (metres, text) => {
    expect(formatDistance(metres)).toBe(unbroken(text));
  });
});

describe("durations", () => {
  it.each([
    [0, "0:00"],
    [59.6, "1:00"],
    [200, "3:20"],
    [3900, "1:05:00"],
  ])("writes %d seconds as %s", (seconds, text) => {
    expect(formatDuration(seconds)).toBe(text);
  });
});
