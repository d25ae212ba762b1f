import { expect, it } from "vitest";

import { formatKind, formatSchedule } from "../formatActivity";

it("names another type by its label, or plainly without one", () => {
  expect(formatKind({ kind: "other", kindLabel: "Běh" })).toBe("Běh");
  expect(formatKind({ kind: "other", kindLabel: null })).toBe("Jiná aktivita");
});

it("puts the days that share their hours on one line", () => {
  const rules = [
    { weekday: 1, startTime: "17:30", durationMin: 45 },
    { weekday: 3, startTime: "17:30", durationMin: 45 },
    { weekday: 6, startTime: "08:00", durationMin: 60 },
  ];

  expect(formatSchedule(rules)).toEqual([
    "Po, St 17:30–18:15",
    "Sobota 8:00–9:00",
  ]);
});

it.each([
  [[1, 2, 3, 4, 5], "Po–Pá 6:30–7:00"],
  [[1, 3, 5], "Po, St, Pá 6:30–7:00"],
  [[6, 7], "So, Ne 6:30–7:00"],
])("writes the weekdays %j as %s", (weekdays, line) => {
  const hours = { startTime: "06:30", durationMin: 30 };
  const rules = weekdays.map((weekday) => ({ weekday, ...hours }));

  expect(formatSchedule(rules)).toEqual([line]);
});

it("lets a session run past midnight", () => {
  const rules = [{ weekday: 5, startTime: "23:30", durationMin: 90 }];

  expect(formatSchedule(rules)).toEqual(["Pátek 23:30–1:00"]);
});
