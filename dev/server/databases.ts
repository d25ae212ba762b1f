import { randomUUID } from "node:crypto";
import { userInfo } from "node:os";

import pg from "pg";

// pg needs a user's name, and `$USER` is not set everywhere.
const localUser = encodeURIComponent(userInfo().username);

export const devDatabaseUrl =
  process.env.DATABASE_URL ||
  `postgres://${localUser}@127.0.0.1:5432/lednacek_dev`;

/** Another database on the same PostgreSQL server. */
function siblingDatabaseUrl(name: string): string {
  const url = new URL(devDatabaseUrl);
  url.pathname = name;
  return url.href;
}

export function testDatabaseUrl(): string {
  return siblingDatabaseUrl(`lednacek_test_${randomUUID().slice(0, 8)}`);
}

function quotedName(databaseUrl: string): string {
  return pg.escapeIdentifier(
    decodeURIComponent(new URL(databaseUrl).pathname.slice(1)),
  );
}

async function runStatement(
  databaseUrl: string,
  statement: string,
): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 20_000,
  });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export function createDatabase(databaseUrl: string): Promise<void> {
  return runStatement(
    siblingDatabaseUrl("postgres"),
    `create database ${quotedName(databaseUrl)}`,
  );
}

export function copyDatabase(
  templateUrl: string,
  databaseUrl: string,
): Promise<void> {
  return runStatement(
    siblingDatabaseUrl("postgres"),
    `create database ${quotedName(databaseUrl)} template ${quotedName(templateUrl)}`,
  );
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runStatement(
    siblingDatabaseUrl("postgres"),
    `drop database if exists ${quotedName(databaseUrl)} with (force)`,
  );
}

const NO_SUCH_DATABASE = "3D000";

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  try {
    await runStatement(databaseUrl, "select 1");
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE))
      throw error;
    await createDatabase(databaseUrl);
  }
}
