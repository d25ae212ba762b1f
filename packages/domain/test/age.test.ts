import fc from "fast-check";
import { expect, it } from "vitest";

import { independentFrom, isTooYoung, needsGuardian, statusOn } from "../age";
import { shiftDate } from "../calendarDate";

it.each([
  ["2027-01-14", true],
  ["2027-01-15", false],
])("on %s, too young is %s of somebody born 2018-01-15", (today, expected) => {
  expect(isTooYoung("2018-01-15", today)).toBe(expected);
});

it.each([
  ["2027-01-14", "pendingGuardian"],
  ["2027-01-15", "active"],
])("on %s, a waiting child born 2011-01-15 is %s", (today, expected) => {
  expect(
    statusOn({ status: "pendingGuardian", birthDate: "2011-01-15" }, today),
  ).toBe(expected);
});

it("lifts no block on the 16th birthday", () => {
  expect(
    statusOn({ status: "blocked", birthDate: "2011-01-15" }, "2027-01-15"),
  ).toBe("blocked");
});

it("ends a guardian's say on the very day that the child stops needing one", () => {
  fc.assert(
    fc.property(fc.nat(4000), (days) => {
      const born = shiftDate("2011-01-01", days, "day");
      const birthday = independentFrom(born);
      return (
        needsGuardian(born, shiftDate(birthday, -1, "day")) &&
        !needsGuardian(born, birthday)
      );
    }),
    { seed: 16 },
  );
});
