import { expect, it } from "vitest";

import { initialsOf, memberNameFor } from "../memberName";

const publicActivity = { visibility: "public" } as const;

it.each([
  ["Anna Nová", "Anna N."],
  ["Anna Marie Čechová", "Anna Č."],
  ["anna nová", "anna N."],
  ["Anna", "Anna"],
  ["Anna N.", "Anna N."],
  ["MUDr. Anna Nová, Ph.D.", "Anna N."],
  ["Anna Nová 🐧", "Anna N."],
])("shows %s to a member of a public activity as %s", (name, shown) => {
  expect(
    memberNameFor({ activity: publicActivity, role: "member" }, name),
  ).toBe(shown);
});

it("shows whole names to an administrator of a public activity", () => {
  expect(
    memberNameFor({ activity: publicActivity, role: "admin" }, "Anna Nová"),
  ).toBe("Anna Nová");
});

it("shows whole names where members are approved", () => {
  expect(
    memberNameFor(
      { activity: { visibility: "approval" }, role: "member" },
      "Anna Nová",
    ),
  ).toBe("Anna Nová");
});

it.each([
  ["Ing. Čeněk Chalupa, Ph.D.", "ČC"],
  ["Anna N.", "AN"],
  ["anna", "A"],
])("gives %s the initials %s", (name, initials) => {
  expect(initialsOf(name)).toBe(initials);
});
