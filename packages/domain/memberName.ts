import type { Role, Visibility } from "./vocabulary";

/** Somebody who reads the names of an activity's members. `requireMember` gives one. */
export type NameReader = { activity: { visibility: Visibility }; role: Role };

// "Ing.", "MUDr." and "Ph.D.", but not an initial such as "J.".
const TITLE = /^\p{L}{2}[\p{L}.]*\.$/u;

/** "Anna Nová" becomes "Anna N." */
function shorten(displayName: string): string {
  const words = displayName
    .split(/[\s,]+/)
    .filter((word) => /\p{L}/u.test(word));
  const [firstName, ...otherNames] = words.filter((word) => !TITLE.test(word));
  const initial = otherNames.at(-1)?.match(/\p{L}/u)?.[0];
  if (!initial) return firstName ?? words[0] ?? displayName;
  return `${firstName} ${initial.toUpperCase()}.`;
}

/** Anyone can join a public activity, so there only its administrators read whole names. */
export function memberNameFor(reader: NameReader, displayName: string): string {
  const isShortened =
    reader.activity.visibility === "public" && reader.role === "member";
  return isShortened ? shorten(displayName) : displayName;
}
