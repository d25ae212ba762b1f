import { expect } from "vitest";

/** `expect` for something that another process or a worker brings about. */
export function eventually<Value>(read: () => Value) {
  return expect.poll(read, { timeout: 45_000, interval: 10 });
}
