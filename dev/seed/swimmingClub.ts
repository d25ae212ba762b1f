import type { Activity } from "@lednacek/types/activity";
import type { Session } from "@lednacek/types/session";

import { bodyOf } from "../testing/client";
import { createActivity } from "../testing/clubs";
import { attend, riverTemperature, sessionsOf } from "./history";
import { type Cast, join, type Regular } from "./people";
import { BRANIK } from "./places";
import type { TimeMachine } from "./timeMachine";

export const SWIMMING_CLUB = {
  name: "Otužilci Braník",
  description:
    "Plaveme ve Vltavě za každého počasí, každý tak dlouho, jak je mu příjemné. Sraz je u schodů, čaj si nosíme s sebou.",
  placeName: "Branická pláž",
  ...BRANIK,
  rules: [
    { weekday: 3, startTime: "17:30", durationMin: 60 },
    { weekday: 7, startTime: "09:00", durationMin: 60 },
  ],
};

function foundingMembers(cast: Cast): Regular[] {
  return [cast.member, cast.administrator, ...cast.others];
}

async function liveLastSeason(world: TimeMachine, cast: Cast): Promise<string> {
  const { owner, administrator } = cast;
  world.goToDay(-285);
  const club: Activity = await createActivity(owner, {
    ...SWIMMING_CLUB,
    seasonStart: world.day(-435),
    seasonEnd: world.day(-255),
  });
  await join(club.id, foundingMembers(cast));
  await bodyOf(
    owner.put(`/activities/${club.id}/members/${administrator.id}/role`, {
      role: "admin",
    }),
  );

  const { past } = await sessionsOf(world, owner, club);
  await attend(world, club, past, [owner, ...foundingMembers(cast)]);
  return club.id;
}

async function keepRecords(
  world: TimeMachine,
  cast: Cast,
  held: Session[],
): Promise<void> {
  const { administrator, member } = cast;
  world.goTo(world.present);
  for (const { id, startsAt } of held) {
    await bodyOf(
      administrator.put(`/sessions/${id}/water`, {
        waterC: riverTemperature(startsAt),
      }),
    );
  }
  // She did not check in at this one: a flat battery.
  await bodyOf(
    administrator.put(`/sessions/${held[12]?.id}/attendances/${member.id}`),
  );
}

async function announce(
  world: TimeMachine,
  { owner }: Cast,
  clubId: string,
): Promise<void> {
  const notices = `/activities/${clubId}/notices`;
  world.goToDay(-4);
  await bodyOf(
    owner.post(notices, {
      title: "Klíč od šatny",
      body: "Šatnu v loděnici odemyká Milan čtvrt hodiny před začátkem. Kdo odchází poslední, zhasne.",
    }),
  );
  world.goToDay(-1);
  await bodyOf(
    owner.post(`/activities/${clubId}/sessions`, {
      date: world.day(9),
      startTime: "14:00",
      durationMin: 120,
      place: { placeName: "Slovanský ostrov", lat: 50.0787, lng: 14.4127 },
    }),
  );
  await bodyOf(
    owner.post(notices, {
      title: "Společné plavání u Žofína",
      body: "Přidali jsme mimořádný termín na Slovanském ostrově. Vezměte s sebou rodinu a hrnek, polévku zajistíme.",
    }),
  );
}

export async function seedSwimmingClub(
  world: TimeMachine,
  cast: Cast,
): Promise<void> {
  const { owner, latecomer } = cast;
  const clubId = await liveLastSeason(world, cast);

  world.goToDay(-72);
  const season = {
    seasonStart: world.day(-70),
    seasonEnd: world.day(110),
    rules: SWIMMING_CLUB.rules,
  };
  const club: Activity = await bodyOf(
    owner.post(`/activities/${clubId}/seasons`, season),
  );
  const { past, future } = await sessionsOf(world, owner, club);
  await bodyOf(
    owner.put(`/sessions/${past.at(-3)?.id}/cancellation`, {
      reason: "vysoký průtok",
    }),
  );
  await bodyOf(
    owner.put(`/sessions/${future[1]?.id}/cancellation`, {
      reason: "oprava schodů",
    }),
  );

  const held = past.toSpliced(-3, 1);
  await attend(world, club, held, [owner, ...foundingMembers(cast)]);
  world.goToDay(-29);
  await join(clubId, [latecomer]);
  await attend(
    world,
    club,
    held.filter(({ startsAt }) => startsAt > world.day(-28)),
    [latecomer],
  );

  await keepRecords(world, cast, held);
  await announce(world, cast, clubId);
}
