import type { Activity } from "@lednacek/types/activity";

import { createActivity } from "../testing/clubs";
import { attend, sessionsOf } from "./history";
import { type Cast, join } from "./people";
import { ELSEWHERE } from "./places";
import type { TimeMachine } from "./timeMachine";

/** Its season is running out, so its owner is prompted to start the next. */
async function seedRunningGroup(
  world: TimeMachine,
  { owner, member, others }: Cast,
): Promise<void> {
  world.goToDay(-60);
  const group: Activity = await createActivity(owner, {
    name: "Úterní výběh Stromovka",
    kind: "other",
    kindLabel: "Běh",
    description: "Pět až osm kilometrů tempem, při kterém se dá povídat.",
    placeName: "Planetárium ve Stromovce",
    lat: 50.1053,
    lng: 14.4275,
    seasonStart: world.day(-60),
    seasonEnd: world.day(12),
    rules: [{ weekday: 2, startTime: "18:00", durationMin: 60 }],
  });
  const runners = [member, ...others.slice(0, 4)];
  await join(group.id, runners);
  const { past } = await sessionsOf(world, owner, group);
  await attend(world, group, past, [owner, ...runners]);
}

async function seedWaitingRequests(
  { owner, member, latecomer }: Cast,
  season: object,
): Promise<void> {
  const group: Activity = await createActivity(owner, {
    ...season,
    name: "Ranní Džbán",
    description: "Malá parta, která stíhá vodu ještě před prací.",
    visibility: "approval",
    placeName: "Koupaliště Džbán",
    lat: 50.0966,
    lng: 14.3268,
    rules: [{ weekday: 5, startTime: "06:45", durationMin: 30 }],
  });
  await join(group.id, [member, latecomer]);
}

export async function seedOtherActivities(
  world: TimeMachine,
  cast: Cast,
): Promise<void> {
  await seedRunningGroup(world, cast);

  world.goToDay(-2);
  const season = { seasonStart: world.day(-2), seasonEnd: world.day(120) };
  await seedWaitingRequests(cast, season);
  for (const activity of ELSEWHERE)
    await createActivity(cast.administrator, { ...season, ...activity });
  await createActivity(cast.owner, {
    ...season,
    name: "Sousedská káď",
    description: "Jen pro pozvané, v hledání se neukazuje.",
    listed: false,
    placeName: "Zahrada u Horáků",
  });
}
