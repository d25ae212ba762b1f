import type { ChartPoint, Series } from "./series";

export const LABEL_SIZE = 12;
const LETTER_WIDTH = 6.5;
const LABEL_GAP = 4;
const MAX_DATE_LABELS = 5;

export type ChartLayout = ReturnType<typeof layOutChart>;
type TouchColumn = { point: ChartPoint; left: number; right: number };

function widestOf(labels: string[]): number {
  return Math.max(...labels.map((label) => label.length)) * LETTER_WIDTH;
}

/** A column reaches halfway to its neighbours, so any tap finds the nearest point. */
function touchColumns(
  points: ChartPoint[],
  width: number,
  leftOf: (x: number) => number,
): TouchColumn[] {
  return points.map((point, index) => {
    const before = points[index - 1];
    const after = points[index + 1];
    return {
      point,
      left: before ? leftOf((before.x + point.x) / 2) : 0,
      right: after ? leftOf((point.x + after.x) / 2) : width,
    };
  });
}

/** Where a series falls in a box, for the drawing and for the controls that lie over it. */
export function layOutChart(series: Series, width: number, height: number) {
  const { slotLabels, points, ticks, tickLabels } = series;
  const padding = {
    top: 10,
    right: 4,
    bottom: 28,
    left: widestOf(tickLabels) + 10,
  };
  const slotWidth = (width - padding.left - padding.right) / slotLabels.length;
  const plotHeight = height - padding.top - padding.bottom;
  const lowest = Math.min(...ticks);
  const highest = Math.max(...ticks);

  const leftOf = (x: number) => padding.left + (x + 0.5) * slotWidth;
  const topOf = (y: number) =>
    padding.top + (plotHeight * (highest - y)) / (highest - lowest);

  const isCrowded = plotHeight / (ticks.length - 1) < LABEL_SIZE + LABEL_GAP;
  const valueLabels = tickLabels.map((label, index) =>
    isCrowded && index % 2 === 1 ? "" : label,
  );

  const labelWidth = widestOf(slotLabels);
  const labelStep = Math.max(
    Math.ceil((labelWidth + LABEL_GAP) / slotWidth),
    slotLabels.length > 12 ? Math.ceil(slotLabels.length / MAX_DATE_LABELS) : 1,
  );
  const labelledSlots = [...slotLabels.keys()].filter(
    (x) => x % labelStep === 0 && leftOf(x) + labelWidth / 2 <= width,
  );

  return {
    series,
    width,
    height,
    padding,
    slotWidth,
    lowest,
    highest,
    valueLabels,
    labelledSlots,
    columns: touchColumns(points, width, leftOf),
    leftOf,
    topOf,
  };
}
