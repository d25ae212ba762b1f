import { Agent, get } from "node:http";

import { GUARDIAN, registerChild } from "@lednacek/dev/testing/guardians";
import { registerPerson } from "@lednacek/dev/testing/people";
import { startProductionServer } from "@lednacek/dev/testing/productionServer";
import { Hono } from "hono";
import { expect, it, onTestFailed } from "vitest";

import { listen } from "../listen";
import { eventually } from "./eventually";
import { holdWrites } from "./holdWrites";
import { startMailServer } from "./mailServer";
import { countMailJobs, installationForTest, startForTest } from "./production";

async function tellToStop(server) {
  server.child.kill("SIGTERM");
  await eventually(server.output).toContain("finishing requests and jobs");
}

async function stoppingWithRequestInHand() {
  const { settings, database } = await installationForTest();
  const server = await startForTest(settings);
  const person = await registerPerson(server);
  const writes = await holdWrites(database);
  const reply = person.patch("/me", { displayName: "Jana Malá" });
  await eventually(writes.waiting).toBe(1);
  await tellToStop(server);
  return { server, reply, writes };
}

it("answers the request in hand, and then exits", async () => {
  const { server, reply, writes } = await stoppingWithRequestInHand();

  await writes.release();

  expect((await reply).body.displayName).toBe("Jana Malá");
  expect(await server.exitCode).toBe(0);
});

it("still answers it when the signal comes twice", async () => {
  const { server, reply, writes } = await stoppingWithRequestInHand();

  server.child.kill("SIGTERM");
  await writes.release();

  expect((await reply).status).toBe(200);
});

it("finishes the job in hand and writes that down, and then exits", async () => {
  const { settings, database } = await installationForTest();
  const mail = await startMailServer();
  const server = await startForTest({ ...settings, SMTP_URL: mail.url });
  mail.hold();
  await registerChild(server);
  await eventually(() => mail.heldUp).toHaveLength(1);

  await tellToStop(server);
  mail.letThrough();

  expect(await server.exitCode).toBe(0);
  expect(mail.recipients).toEqual([GUARDIAN]);
  expect(await countMailJobs(database)).toBe(0);
});

it("stops in the same way when the signal goes to `npm start`", async () => {
  const { settings } = await installationForTest();
  // `prestart` would rewrite the bundle while other tests are starting it.
  const withoutPrestart = ["npm", "start", "--ignore-scripts"];
  const npm = await startProductionServer(settings, withoutPrestart);
  const serverId = Number(npm.output().match(/"pid":(\d+)/)[1]);
  onTestFailed(() => void process.kill(serverId, "SIGKILL"));

  await tellToStop(npm);

  expect(await npm.exitCode).toBe(0);
});

it("sends away a client that keeps its connection busy", async () => {
  let closed: Promise<void>;
  const app = new Hono().get("/", (context) => {
    closed ??= server.close();
    return context.body(null, 204);
  });
  const server = await listen(app, 0, "127.0.0.1");
  const agent = new Agent({ keepAlive: true, maxSockets: 1 });
  const ask = () =>
    new Promise((resolve) =>
      get(`http://127.0.0.1:${server.port}`, { agent }, (response) =>
        resolve(response.resume().headers.connection),
      ),
    );

  expect(await Promise.all([ask(), ask()])).toEqual(["keep-alive", "close"]);
  await closed;
});
