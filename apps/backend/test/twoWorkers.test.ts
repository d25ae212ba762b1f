import { createClub } from "@lednacek/dev/testing/clubs";
import { sendNotice } from "@lednacek/dev/testing/members";
import { registerPhones } from "@lednacek/dev/testing/phones";
import { expect, it, onTestFinished, vi } from "vitest";

import { jobs } from "../feature/features";
import { startWorker } from "../infra/jobs/worker";
import { eventually } from "./eventually";
import { serverForTests } from "./serverForTests";

const server = serverForTests();

/** Lets two instances' workers run until there are so many pushes, then runs what they left. */
async function pushedByTwoWorkers(count) {
  const { sent } = server.dependencies.pushSender;
  const workers = [1, 2].map(() => startWorker(jobs, server.dependencies));
  await eventually(() => sent.length).toBeGreaterThanOrEqual(count);
  await Promise.all(workers.map((worker) => worker.stop()));
  return server.pushes();
}

it("pushes each notice once", async () => {
  const { owner, member, activity } = await createClub(server);
  await registerPhones({ member });
  for (let count = 0; count < 10; count++) await sendNotice(owner, activity);

  expect(await pushedByTwoWorkers(10)).toHaveLength(10);
});

it("reminds once when both reach the scheduled minute", async () => {
  const { member } = await createClub(server);
  await registerPhones({ member });
  await server.setClock("2027-01-15T19:00:00+01:00");
  // Schedules read the system's date. Their jobs are due only if PostgreSQL finds it past.
  vi.setSystemTime("2020-01-01T00:00:00Z");
  onTestFinished(() => void vi.useRealTimers());

  expect(await pushedByTwoWorkers(1)).toHaveLength(1);
});
