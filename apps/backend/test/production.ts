import { createClub } from "@lednacek/dev/testing/clubs";
import { prepareInstallation } from "@lednacek/dev/testing/installation";
import { startProductionServer } from "@lednacek/dev/testing/productionServer";
import { shiftDate } from "@lednacek/domain/calendarDate";
import { toPragueDate } from "@lednacek/domain/pragueTime";
import { inject, onTestFinished } from "vitest";

export async function installationForTest(options = {}) {
  const templateUrl = inject("templateUrl");
  const installation = await prepareInstallation({ templateUrl, ...options });
  onTestFinished(() => installation.remove());
  return installation;
}

export async function startForTest(settings) {
  const server = await startProductionServer(settings);
  onTestFinished(async () => {
    await server.stop("SIGKILL");
  });
  return server;
}

/** The production server reads the real clock, so this club has a session running at any hour. */
export async function createAlwaysOpenClub(server) {
  const today = toPragueDate(new Date());
  const club = await createClub(server, {
    seasonStart: shiftDate(today, -1, "day"),
    seasonEnd: shiftDate(today, 1, "day"),
    checkInBeforeMin: 240,
    rules: [1, 2, 3, 4, 5, 6, 7].flatMap((weekday) =>
      ["04:00", "12:00", "20:00"].map((startTime) => ({
        weekday,
        startTime,
        durationMin: 480,
      })),
    ),
  });
  const session = club.activity.nextSessions.find(
    ({ endsAt }) => new Date(endsAt) > new Date(),
  );
  return { ...club, session };
}

export async function countMailJobs(database): Promise<number> {
  const { rowCount } = await database.$client.query(
    "select id from graphile_worker.jobs where task_identifier = 'sendMail'",
  );
  return rowCount;
}
