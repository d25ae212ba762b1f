import { registerPerson } from "@lednacek/dev/testing/people";
import { launch } from "@lednacek/dev/testing/productionServer";
import { pino } from "pino";
import { expect, it } from "vitest";

import { migrateDatabase } from "../infra/database/migrateDatabase";
import { installationForTest, startForTest } from "./production";

const migrate = ({ DATABASE_URL }) =>
  launch({ DATABASE_URL }, ["npm", "run", "db:migrate"]).exitCode;

it("prepares an empty database, and leaves one that is in use as it is", async () => {
  const { settings } = await installationForTest({ migrated: false });
  expect(await migrate(settings)).toBe(0);
  const server = await startForTest(settings);
  const person = await registerPerson(server);

  expect(await migrate(settings)).toBe(0);

  expect((await person.get("/me")).status).toBe(200);
});

it("applies each migration once when two instances migrate at the same moment", async () => {
  const { database } = await installationForTest({ migrated: false });
  const logger = pino({ enabled: false });

  await Promise.all([
    migrateDatabase(database, logger),
    migrateDatabase(database, logger),
  ]);

  const { rows } = await database.$client.query(
    "select distinct count(*)::int as times from drizzle.__drizzle_migrations group by hash",
  );
  expect(rows).toEqual([{ times: 1 }]);
});
