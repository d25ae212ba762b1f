import { checkIn, createClub } from "@lednacek/dev/testing/clubs";
import { expect, it, onTestFinished } from "vitest";

import { serverForTests } from "../../../test/serverForTests";

const server = serverForTests();
const query = (text: string) =>
  server.dependencies.database.$client.query(text);

const FIX = { lat: 50.00072, lng: 14.40031 };
const EITHER_COORDINATE = /50\.00072|14\.40031/;

it("stores the coordinates in no table and no job", async () => {
  const { member, session } = await createClub(server);

  await checkIn(member, session, FIX);

  const { rows } = await query(`
    select string_agg(table_to_xml(format('%I.%I', schemaname, tablename), false, true, '')::text, '') as stored
    from pg_tables where schemaname in ('public', 'graphile_worker')`);
  expect(rows[0].stored).toContain("<distance_ok>true</distance_ok>");
  expect(rows[0].stored).not.toMatch(EITHER_COORDINATE);
});

it("keeps the coordinates out of the log and the reply when saving fails", async () => {
  const { member, session } = await createClub(server);
  await query("alter table attendances add constraint broken check (false)");
  onTestFinished(async () => {
    await query("alter table attendances drop constraint broken");
  });

  const reply = await member.post(`/sessions/${session.id}/checkin`, FIX);

  expect(reply.status).toBe(500);
  expect(reply.text + server.logLines.join()).not.toMatch(EITHER_COORDINATE);
});

it("does not repeat the coordinates when it refuses the input", async () => {
  const { member, session } = await createClub(server);

  const reply = await member.post(`/sessions/${session.id}/checkin`, {
    ...FIX,
    accuracy: "dobrá",
  });

  expect(reply.status).toBe(422);
  expect(reply.text + server.logLines.join()).not.toMatch(EITHER_COORDINATE);
});
