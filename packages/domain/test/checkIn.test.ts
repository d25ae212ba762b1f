import { expect, it } from "vitest";

import { sessionToOffer } from "../checkIn";

const at = (time: string) => new Date(`2027-01-09T${time}:00+01:00`);

const early = {
  opensAt: at("07:00"),
  startsAt: at("08:00"),
  endsAt: at("09:00"),
  closesAt: at("10:00"),
  cancelReason: null,
};
const late = {
  opensAt: at("08:15"),
  startsAt: at("09:15"),
  endsAt: at("10:15"),
  closesAt: at("11:15"),
  cancelReason: null,
};

it("offers the running session although another starts sooner", () => {
  expect(sessionToOffer([early, late], at("08:55"))).toBe(early);
});

it("offers the nearest start while neither session runs", () => {
  expect(sessionToOffer([early, late], at("09:05"))).toBe(late);
});

it("passes over a cancelled session", () => {
  const cancelled = { ...early, cancelReason: "Vysoký průtok" };

  expect(sessionToOffer([cancelled, late], at("08:55"))).toBe(late);
});

it("offers nothing outside every window", () => {
  expect(sessionToOffer([early, late], at("11:16"))).toBeUndefined();
});
