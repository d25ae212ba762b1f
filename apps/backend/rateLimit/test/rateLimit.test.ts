import { afterEach, beforeEach, expect, it, vi } from "vitest";

import { serverForTests } from "../../test/serverForTests";
import { makeRateLimit } from "../rateLimit";

const server = serverForTests();
const limit = makeRateLimit(server.dependencies.database, {
  name: "test",
  times: 1,
  perMinutes: 3,
});

// The limiter reads the machine's clock.
beforeEach(() => void vi.useFakeTimers({ toFake: ["Date"] }));
afterEach(() => void vi.useRealTimers());

it("refuses a subject past its allowance and says how long to wait", async () => {
  await limit.spend("jana");

  await expect(limit.spend("jana")).rejects.toMatchObject({
    status: 429,
    headers: { "Retry-After": "180" },
    body: { message: "Příliš mnoho pokusů. Zkuste to znovu za 3\u00a0minuty." },
  });
});

it("counts each subject apart", async () => {
  await limit.spend("jana");

  await expect(limit.spend("petr")).resolves.toBeUndefined();
});

it("starts afresh when the period is over", async () => {
  await limit.spend("jana");

  vi.advanceTimersByTime(3 * 60_000);

  await expect(limit.spend("jana")).resolves.toBeUndefined();
});

it("takes a subject of any length", async () => {
  await expect(limit.spend("a".repeat(1000))).resolves.toBeUndefined();
});
