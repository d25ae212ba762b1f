import { statisticsOf } from "@lednacek/domain/statistics";

import { layOutChart } from "../chart/chartLayout";
import { seriesOf } from "../chart/series";
import { valueTicks } from "../chart/valueTicks";

function waterIn2026(dates: string[]) {
  const entries = dates.map((date) => ({
    date,
    waterC: 4,
    durationSec: null,
    distanceM: null,
    feelBefore: null,
    feelAfter: null,
  }));
  return seriesOf(
    statisticsOf(entries, { from: "2026-01-01", to: "2026-12-31" }),
    "averageWaterC",
  );
}

it.each([
  { values: [3.4, 6.8], ticks: [3, 4, 5, 6, 7] },
  { values: [-1.8, 19], ticks: [-10, 0, 10, 20] },
  { values: [-1.5], ticks: [-2, -1] },
  { values: [0], ticks: [-1, 0, 1] },
])("encloses $values in the round values $ticks", ({ values, ticks }) => {
  expect(valueTicks(values)).toEqual(ticks);
});

it("breaks the line over a summer without entries", () => {
  const { line } = waterIn2026(["2026-03-07", "2026-04-04", "2026-11-07"]);

  expect(line.map((point) => point.y)).toEqual([4, 4, null, 4]);
});

it("shares the chart's whole width among its points' touch columns", () => {
  const series = waterIn2026(["2026-03-07", "2026-11-07"]);

  const { columns, leftOf } = layOutChart(series, 300, 190);

  const july = leftOf(6);
  expect(columns).toMatchObject([
    { left: 0, right: july },
    { left: july, right: 300 },
  ]);
});
