import type { Role, Visibility } from "./vocabulary";

/** Somebody who reads the names of an activity's members. `requireMember` gives one. */
export type NameReader = { activity: { visibility: Visibility }; role: Role };

// "Ing.", "MUDr." and "Ph.D.", but not an initial such as "J.".
const TITLE = /^\p{L}{2}[\p{L}.]*\.$/u;

const initialOf = (word = "") => word.match(/\p{L}/u)?.[0].toUpperCase() ?? "";

/** The words that are not titles, or the first word where all of them look like one. */
function namesIn(displayName: string): string[] {
  const words = displayName
    .split(/[\s,]+/)
    .filter((word) => /\p{L}/u.test(word));
  const names = words.filter((word) => !TITLE.test(word));
  return names.length > 0 ? names : words.slice(0, 1);
}

/** "Anna Nová" becomes "Anna N." */
function shorten(displayName: string): string {
  const [firstName = displayName, ...otherNames] = namesIn(displayName);
  const initial = initialOf(otherNames.at(-1));
  return initial ? `${firstName} ${initial}.` : firstName;
}

export function initialsOf(displayName: string): string {
  const [firstName, ...otherNames] = namesIn(displayName);
  return initialOf(firstName) + initialOf(otherNames.at(-1));
}

/** Anyone can join a public activity, so there only its administrators read whole names. */
export function memberNameFor(reader: NameReader, displayName: string): string {
  const isShortened =
    reader.activity.visibility === "public" && reader.role === "member";
  return isShortened ? shorten(displayName) : displayName;
}
