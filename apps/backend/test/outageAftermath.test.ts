import { activityFields, createClub } from "@lednacek/dev/testing/clubs";
import { describe, expect, it, onTestFinished, vi } from "vitest";

import { scheduledJob } from "../infra/jobs/job";
import { startWorker } from "../infra/jobs/worker";
import { passMinutes } from "../infra/test/passMinutes";
import { CUTS, putBehindProxy } from "./behindProxy";
import { eventually } from "./eventually";
import { holdWrites } from "./holdWrites";
import { serverForTests } from "./serverForTests";

const server = serverForTests();

/** Cuts an edit off while its transaction holds the activity's lock, and mends the network. */
async function editThatIsCutOff(cut) {
  const { owner, activity } = await createClub(server);
  const path = `/activities/${activity.id}`;
  const rename = () => owner.put(path, activityFields({ name: "Tučňáci" }));
  const writes = await holdWrites(server.dependencies.database);
  const proxy = await putBehindProxy(server);

  const renaming = rename();
  await eventually(writes.waiting).toBe(1);
  proxy[cut]();
  await writes.release();
  const reply = await renaming;
  proxy.mend();

  return { reply, rename, read: () => owner.get(path) };
}

describe.each(CUTS)("after a cut by %s", (cut) => {
  it("a transaction that was under way has answered 503 and changed nothing", async () => {
    const { reply, read } = await editThatIsCutOff(cut);

    expect(reply.status).toBe(503);
    expect((await read()).body.name).toBe("Otužilci Braník");
  });

  it("its locks are freed, so that it can be tried again", async () => {
    const { rename } = await editThatIsCutOff(cut);

    await eventually(rename).toMatchObject({ body: { name: "Tučňáci" } });
  });

  it("the pool keeps no connection on which a transaction failed to begin", async () => {
    const proxy = await putBehindProxy(server);
    const { database } = server.dependencies;
    await database.$client.query("select 1");

    proxy[cut]();
    await expect(database.transaction(async () => 1)).rejects.toThrow("begin");

    await eventually(() => database.$client.totalCount).toBe(0);
  });

  it("schedules run again", async () => {
    const proxy = await putBehindProxy(server);
    const run = vi.fn(async () => undefined);
    // graphile-worker prints a trace for each query that fails while it stops.
    vi.spyOn(console, "trace").mockReturnValue();
    // Just before a full minute, so the scheduler looks at the date every few milliseconds.
    vi.setSystemTime("2020-01-01T00:00:59.980Z");
    const worker = startWorker(
      [scheduledJob(cut, "* * * * *", run)],
      server.dependencies,
    );
    onTestFinished(() => worker.stop());
    const asMinutesPass = (read) =>
      eventually(() => {
        passMinutes(1);
        return read();
      });
    await asMinutesPass(() => run).toHaveBeenCalled();

    proxy[cut]();
    // The scheduler meets the cut first, unless a job is just ending and the worker restarts.
    await asMinutesPass(() => server.logLines.join()).toMatch(
      /Cron hit an error|jobs are waiting/,
    );
    const mendedAt = new Date().toISOString();
    proxy.mend();

    const lastScheduledTime = () => run.mock.lastCall[1]._cron.ts;
    await asMinutesPass(() => lastScheduledTime() > mendedAt).toBe(true);
  });
});
