import { makeLocalTestServer } from "@lednacek/dev/testing/localTestServer";
import { afterAll, beforeAll, beforeEach, inject } from "vitest";

/** Gives a test file its own database, emptied before each test. A failed test prints the faults. */
export function serverForTests() {
  const server = makeLocalTestServer();
  beforeAll(() => server.open(inject("templateUrl")));
  beforeEach(async ({ onTestFailed }) => {
    await server.reset();
    onTestFailed(() => {
      for (const line of server.logLines.filter((line) =>
        line.includes('"level":50'),
      ))
        console.error(line);
    });
  });
  afterAll(() => server.close());
  return server;
}
