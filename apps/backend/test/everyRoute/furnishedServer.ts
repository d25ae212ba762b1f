import { makeLocalTestServer } from "@lednacek/dev/testing/localTestServer";
import { afterAll, beforeAll, beforeEach, inject } from "vitest";

import { furnish } from "./furnish";
import { validCall } from "./validCalls";

/** Copies every table, and gives the function that puts the copies back. */
async function saveTables({ $client: pool }) {
  const { rows } = await pool.query(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const forEachTable = (write, separator) =>
    rows.map(({ tablename }) => write(tablename)).join(separator);
  const save = (table) => `create table saved.${table} as table ${table}`;
  const empty = (table) => `delete from ${table}`;
  const refill = (table) =>
    `refilled_${table} as (insert into ${table} overriding system value table saved.${table})`;

  await pool.query(`create schema saved; ${forEachTable(save, ";")}`);
  // One statement refills them all, so foreign keys need no particular order.
  return () =>
    pool.query(
      `${forEachTable(empty, ";")}; with ${forEachTable(refill, ",")} select`,
    );
}

function toFormData(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.append(name, value);
  return form;
}

function toRequest({
  route,
  token,
  input: { params, query, json, form, text },
}) {
  const [method, pattern] = route.split(" ");
  const path = pattern.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  return {
    method,
    path: `${path}?${new URLSearchParams(query)}`,
    headers: {
      Authorization: `Bearer ${token}`,
      ...(!form && { "Content-Type": "application/json" }),
    },
    body: form ? toFormData(form) : (text ?? JSON.stringify(json)),
  };
}

/** A server with one of everything, put back before each test, and a valid call for each route. */
export function furnishedServer() {
  const server = makeLocalTestServer();
  const prepared = {};
  beforeAll(async () => {
    await server.open(inject("templateUrl"));
    prepared.furnished = await furnish(server);
    prepared.restore = await saveTables(server.dependencies.database);
  });
  beforeEach(async () => {
    await prepared.restore();
    server.logLines.length = 0;
  });
  afterAll(() => server.close());

  const routes = server
    .app()
    .routes.filter(({ path }) => path !== "/*")
    .map(({ method, path }) => `${method} ${path}`);

  return {
    ...server,
    /** The app's own list, so that a new route is tested unasked. */
    routes: [...new Set(routes)],
    furnished: () => prepared.furnished,
    restore: () => prepared.restore(),
    validCall: (route) => validCall(route, prepared.furnished),
    async make(call) {
      const { status, bytes } = await server.send(toRequest(call));
      return { status, text: bytes.toString() };
    },
  };
}
