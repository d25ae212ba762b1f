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

type Feelings = { feelBefore: number | null; feelAfter: number | null };

/** A feeling change needs both feelings. */
export function measuresOf(
  entry: Omit<Measures, "feelingChange"> & Feelings,
): Measures {
  const { feelBefore, feelAfter } = entry;
  const hasBoth = feelBefore !== null && feelAfter !== null;
  return { ...entry, feelingChange: hasBoth ? feelAfter - feelBefore : null };
}
