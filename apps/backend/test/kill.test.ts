import { addMember, checkIn } from "@lednacek/dev/testing/clubs";
import { GUARDIAN, registerChild } from "@lednacek/dev/testing/guardians";
import { attendances } from "@lednacek/drizzle/schema/sessions";
import { expect, it } from "vitest";

import { jobs } from "../feature/features";
import { eventually } from "./eventually";
import { startMailServer } from "./mailServer";
import {
  createAlwaysOpenClub,
  installationForTest,
  startForTest,
} from "./production";

it("keeps every check-in that it acknowledged before it was killed", async () => {
  const { settings, database } = await installationForTest();
  const server = await startForTest(settings);
  const { activity, session } = await createAlwaysOpenClub(server);
  const members = await Promise.all(
    Array.from({ length: 40 }, () => addMember(server, activity)),
  );

  const acknowledged = [];
  await Promise.allSettled(
    members.map(async (member) => {
      await checkIn(member, session);
      acknowledged.push({ userId: member.id });
      if (acknowledged.length === 10) await server.stop("SIGKILL");
    }),
  );

  expect(server.child.signalCode).toBe("SIGKILL");
  expect(
    await database.select({ userId: attendances.userId }).from(attendances),
  ).toEqual(expect.arrayContaining(acknowledged));
});

it("sends, ten minutes later, a mail that a killed instance had in hand", async () => {
  const { settings, database } = await installationForTest();
  const mail = await startMailServer();
  const killed = await startForTest({ ...settings, SMTP_URL: mail.url });
  mail.hold();
  await registerChild(killed);
  await eventually(() => mail.heldUp).toHaveLength(1);
  await killed.stop("SIGKILL");
  mail.letThrough();

  await database.$client.query(
    "update graphile_worker._private_jobs set locked_at = locked_at - interval '10 minutes'",
  );
  await jobs
    .find(({ name }) => name === "releaseAbandonedJobs")
    .run({ database });
  await startForTest({ ...settings, SMTP_URL: mail.url });

  await eventually(() => mail.recipients).toEqual([GUARDIAN]);
});
