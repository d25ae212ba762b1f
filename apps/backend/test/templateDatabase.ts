import { dropDatabase, testDatabaseUrl } from "@lednacek/dev/server/databases";
import { createMigratedDatabase } from "@lednacek/dev/testing/createMigratedDatabase";

/** One database is migrated for the whole run, and each test file takes a copy of it. */
export async function setup(project) {
  const templateUrl = testDatabaseUrl();
  await createMigratedDatabase(templateUrl);
  project.provide("templateUrl", templateUrl);
  return () => dropDatabase(templateUrl);
}
