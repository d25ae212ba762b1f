const MAX_GAPS = 4;

/** The smallest of 1, 2, 5, 10, 20 and so on that is not below `least`. */
function roundStep(least: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(Math.max(least, 1)));
  return (
    magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= least) ?? 10)
  );
}

/** Round, evenly spaced values that enclose all the given ones. */
export function valueTicks(values: number[]): number[] {
  const min = Math.min(...values);
  const max = Math.max(...values);
  const step = roundStep((max - min) / MAX_GAPS);
  const first = Math.floor(min / step);
  const last = Math.ceil(max / step);
  if (first === last) return [min - step, min, min + step];
  return Array.from(
    { length: last - first + 1 },
    (_, index) => (first + index) * step,
  );
}
