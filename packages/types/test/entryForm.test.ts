import fc from "fast-check";
import { expect, it } from "vitest";

import { entryFieldsSchema } from "../diary";
import { entryFormSchema, toFormValues } from "../entryForm";

const blank = entryFieldsSchema.parse({ type: "bath", at: "2027-01-09T08:00" });
const typed = (values: object) =>
  entryFormSchema.safeParse({ ...toFormValues(blank), ...values });

it.each([
  ["3", "20", 200],
  ["2", "", 120],
  ["", "90", 90],
  ["0", "0", 0],
  ["", "", null],
])("reads %j minutes and %j seconds as %s", (minutes, seconds, durationSec) => {
  expect(typed({ minutes, seconds }).data).toMatchObject({ durationSec });
});

it("refuses more than two hours, at the minutes", () => {
  expect(typed({ minutes: "120", seconds: "1" }).error?.issues).toMatchObject([
    { path: ["minutes"], message: "Čas ve vodě může být nejvýše 120 minut." },
  ]);
});

it("gives back the same entry when the editor changes nothing", () => {
  const whole = (min: number, max: number) =>
    fc.option(fc.integer({ min, max }));
  const tenths = (min: number, max: number) =>
    whole(min * 10, max * 10).map((value) => value && value / 10);
  const measured = fc.record({
    waterC: tenths(-2, 40),
    airC: tenths(-40, 45),
    durationSec: whole(0, 7200),
    distanceM: whole(0, 20_000),
  });

  fc.assert(
    fc.property(measured, (measures) => {
      const entry = { ...blank, ...measures };
      expect(entryFormSchema.parse(toFormValues(entry))).toEqual(entry);
    }),
    { seed: 2027 },
  );
});
