import { feelingChangeOf } from "./statistics";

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

export function measuresOf(
  entry: Omit<Measures, "feelingChange"> & Feelings,
): Measures {
  return { ...entry, feelingChange: feelingChangeOf(entry) };
}
