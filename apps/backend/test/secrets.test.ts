import { TEST_PASSWORD } from "@lednacek/dev/testing/people";
import { sql } from "drizzle-orm";
import { expect, it, onTestFinished } from "vitest";
import { z } from "zod";

import { queuedJob } from "../infra/jobs/job";
import { runDueJobs } from "../infra/jobs/worker";
import { furnishedServer } from "./everyRoute/furnishedServer";
import { fieldsOf, spoil } from "./everyRoute/spoil";
import { FIX } from "./everyRoute/validCalls";

const server = furnishedServer();
const query = (text) => server.dependencies.database.$client.query(text);

/** The coordinates, tokens, passwords and addresses of the calls that these texts give away. */
function secretsIn(texts) {
  const { owner, member, child, stranger, mailed, params } = server.furnished();
  const secrets = [
    ...[FIX.lat, FIX.lng, TEST_PASSWORD, "@example.com"],
    ...[owner, member, child, stranger].map(({ token }) => token),
    ...[...Object.values(mailed), params.secret, params.code, "phone-token"],
  ];
  return secrets.filter((secret) => texts.join().includes(secret));
}

async function callEveryRoute() {
  for (const route of server.routes) {
    await server.make(server.validCall(route));
    await server.restore();
  }
}

/** Each write then fails with an error that quotes its whole row. */
async function breakEveryWrite() {
  const { rows } = await query(
    "select tablename from pg_tables where schemaname = 'public' and tablename <> 'rate_limits'",
  );
  await query(`create function fail() returns trigger language plpgsql
    as $$ begin raise '% %', old, new; end $$`);
  onTestFinished(() => query("drop function fail cascade"));
  for (const { tablename } of rows)
    await query(`create trigger fail before insert or update or delete on ${tablename}
      for each row execute function fail()`);
}

it("logs one line for each request", async () => {
  await callEveryRoute();

  expect(server.logLines).toHaveLength(server.routes.length);
});

it("logs no secret of a request that succeeds", async () => {
  await callEveryRoute();

  expect(secretsIn(server.logLines)).toEqual([]);
});

it("puts no secret into a job, except a mail's own address", async () => {
  await callEveryRoute();

  const { rows } = await query(`
    select task_identifier as name, array_agg(payload::text) as payloads
    from graphile_worker.jobs join graphile_worker._private_jobs using (id) group by name`);
  const secretsByJob = rows.map(({ name, payloads }) => [
    name,
    secretsIn(payloads),
  ]);
  expect(Object.fromEntries(secretsByJob)).toEqual({
    sendMail: ["@example.com"],
    sendPush: [],
    removeStrayPhotoFiles: [],
  });
});

it("gives no secret away in the log or the reply when a write fails", async () => {
  await breakEveryWrite();

  const failures = [];
  for (const route of server.routes) {
    const { status, text } = await server.make(server.validCall(route));
    if (status === 500) failures.push(text);
  }

  expect(failures.length).toBeGreaterThan(30);
  expect(secretsIn([...failures, ...server.logLines])).toEqual([]);
});

it("repeats no secret when it refuses a body", async () => {
  const calls = server.routes.map(server.validCall);
  const spoiled = calls.flatMap((call) =>
    fieldsOf(call)
      .filter(({ path }) => path[0] === "json")
      .map(({ path, value }) => spoil(call, path, [[value]])),
  );

  const replies = await Promise.all(spoiled.map(server.make));

  expect(secretsIn(replies.map(({ text }) => text))).toEqual([]);
});

it("logs a job's failed query without its values", async () => {
  const job = queuedJob("fail", z.string(), async ({ database }, email) => {
    await database.execute(sql`select ${email}::integer`);
  });
  await job.enqueue(server.dependencies.database, "jana@example.com");

  await runDueJobs([job], server.dependencies);

  expect(server.logLines.join()).toContain("select $1::integer");
  expect(secretsIn(server.logLines)).toEqual([]);
});
