import type { DiaryEntry } from "@lednacek/types/diary";

import { bodyOf, type Client } from "./client";
import { createActivity } from "./clubs";
import { type Person, registerPerson } from "./people";
import type { TestServer } from "./testServer";

/** Somebody whose diary is unlocked, because they own a cold-water activity. */
export async function registerDiarist(
  server: Pick<TestServer, "send">,
): Promise<Person> {
  const diarist = await registerPerson(server);
  await createActivity(diarist);
  return diarist;
}

/** A swim on the day before a test starts, with nothing else filled in. */
export function entryFields(changes: object = {}) {
  return { type: "outdoorSwim", at: "2027-01-08T09:00", ...changes };
}

export function addEntry(
  diarist: Client,
  changes: object = {},
): Promise<DiaryEntry> {
  return bodyOf(diarist.post("/diary/entries", entryFields(changes)));
}

/** The first page of the diary. `query` is such as `?type=bath`. */
export async function entriesOf(
  diarist: Client,
  query = "",
): Promise<DiaryEntry[]> {
  const { entries } = await bodyOf(diarist.get(`/diary/entries${query}`));
  return entries;
}
