import { makePragueClock } from "../pragueClock";

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-09T07:00:00Z") }));
afterEach(() => jest.useRealTimers());

it("assumes winter time until the server has answered", () => {
  expect(makePragueClock().currentMinute()).toBe("2027-01-09T08:00:00+01:00");
});

it("takes the server's time and offset over the phone's", () => {
  const clock = makePragueClock();

  clock.set("2027-07-03T17:30:45+02:00");

  expect(clock.currentMinute()).toBe("2027-07-03T17:30:00+02:00");
});

it("runs on past midnight between two answers", () => {
  const clock = makePragueClock();
  clock.set("2026-12-31T23:59:30+01:00");

  jest.advanceTimersByTime(30_000);

  expect(clock.currentMinute()).toBe("2027-01-01T00:00:00+01:00");
});
