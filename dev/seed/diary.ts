import type { EntryPage } from "@lednacek/types/diary";

import { bodyOf, type Client } from "../testing/client";
import { riverTemperature } from "./history";
import type { TimeMachine } from "./timeMachine";

const NOTES = [
  "Mlha nad řekou a úplné ticho.",
  "",
  "Milan přinesl zázvorový čaj.",
  "",
  "Pod mostem přeletěl ledňáček!",
  "",
];

/** The newest draft is left for the developer to fill in. */
async function fillInDrafts(diarist: Client): Promise<void> {
  const { entries }: EntryPage = await bodyOf(diarist.get("/diary/entries"));
  for (const [index, entry] of entries.slice(1).entries()) {
    const waterC = riverTemperature(entry.at);
    const measured = {
      waterC,
      airC: waterC - 7 + (index % 5),
      durationSec: 170 + ((index * 35) % 120),
      distanceM: 75 + (index % 4) * 25,
      feelBefore: 2 + (index % 3),
      feelAfter: 5 - (index % 2),
      note: NOTES[index % NOTES.length],
    };
    await bodyOf(
      diarist.put(`/diary/entries/${entry.id}`, { ...entry, ...measured }),
    );
  }
}

async function addEntriesFromHome(
  world: TimeMachine,
  diarist: Client,
): Promise<void> {
  for (const offset of [-2, -9, -13, -23, -30, -41]) {
    const waterC = riverTemperature(world.day(offset));
    const shower = {
      type: "shower",
      at: `${world.day(offset)}T06:40`,
      waterC: waterC + 5,
      durationSec: 120,
    };
    const bath = {
      type: "bath",
      at: `${world.day(offset - 3)}T19:00`,
      placeName: "Káď na zahradě",
      waterC: waterC - 2,
      durationSec: 150,
    };
    for (const entry of [shower, bath]) {
      await bodyOf(
        diarist.post("/diary/entries", {
          ...entry,
          feelBefore: 3,
          feelAfter: 4,
        }),
      );
    }
  }
}

export async function seedDiary(
  world: TimeMachine,
  diarist: Client,
): Promise<void> {
  world.goTo(world.present);
  await fillInDrafts(diarist);
  await addEntriesFromHome(world, diarist);
}
