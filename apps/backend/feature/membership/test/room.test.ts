import { createClub } from "@lednacek/dev/testing/clubs";
import { registerPerson } from "@lednacek/dev/testing/people";
import { sql } from "drizzle-orm";
import { expect, it } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();

const addApplicants = (activityId: string, count: number) =>
  server.dependencies.database.execute(sql`
    with people as (
      insert into users (email, auth_provider, display_name, birth_date, status, created_at)
      select number || '@example.com', 'email', 'Plavec', '1988-04-12', 'active', now()
      from generate_series(1, ${count}) as number
      returning id)
    insert into memberships (activity_id, user_id, role, state, since)
    select ${activityId}, id, 'member', 'pending', now() from people`);

const joinOtherActivities = (userId: string, count: number) =>
  server.dependencies.database.execute(sql`
    with others as (
      insert into activities (name, search_text, kind, description, visibility, listed,
        invitation_code, place_name, lat, lng, radius_m, check_in_before_min, check_in_after_min,
        created_at)
      select 'Běh', 'beh', 'other', '', 'public', true, number, 'Park', 50, 14, 200, 30, 60, now()
      from generate_series(1, ${count}) as number
      returning id)
    insert into memberships (activity_id, user_id, role, state, since)
    select id, ${userId}, 'member', 'active', now() from others`);

it("gives an activity's 2000th place to only one of two newcomers", async () => {
  const { activity } = await createClub(server);
  await addApplicants(activity.id, 1997);
  const newcomers = [
    await registerPerson(server),
    await registerPerson(server),
  ];

  const replies = await Promise.all(
    newcomers.map((newcomer) =>
      newcomer.post(`/activities/${activity.id}/join`),
    ),
  );

  expect(replies.map(({ status }) => status).sort()).toEqual([200, 422]);
});

it("refuses a user's 101st activity", async () => {
  const { activity } = await createClub(server);
  const collector = await registerPerson(server);
  await joinOtherActivities(collector.id, 100);

  const reply = await collector.post(`/activities/${activity.id}/join`);

  expect(reply).toMatchObject({
    status: 422,
    body: { code: "tooManyMemberships" },
  });
});
