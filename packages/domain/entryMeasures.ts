/** What entries of one type are compared by. */
export const MEASURES = [
  "waterC",
  "airC",
  "durationSec",
  "distanceM",
  "feelingChange",
] as const;
export type Measure = (typeof MEASURES)[number];
export type Measures = Record<Measure, number | null>;
