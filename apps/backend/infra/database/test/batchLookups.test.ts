import { setImmediate as endOfTurn } from "node:timers/promises";

import { expect, it, vi } from "vitest";

import { batchLookups } from "../batchLookups";

function lookUpCapitals() {
  const findAll = vi.fn(
    async (keys) => new Map(keys.map((key) => [key, key.toUpperCase()])),
  );
  return { findAll, find: batchLookups(findAll) };
}

it("answers each of a turn's lookups from one query", async () => {
  const { find, findAll } = lookUpCapitals();

  const found = await Promise.all([find("a"), find("b")]);

  expect(found).toEqual(["A", "B"]);
  expect(findAll).toHaveBeenCalledOnce();
});

it("lets no lookup join a query that has already started", async () => {
  const { find, findAll } = lookUpCapitals();
  findAll.mockReturnValueOnce(new Promise(() => {}));
  find("a");
  await endOfTurn();

  expect(await find("a")).toBe("A");
});

it("answers the next lookup after a failed query", async () => {
  const { find, findAll } = lookUpCapitals();
  findAll.mockRejectedValueOnce(new Error("Connection lost"));
  await expect(find("a")).rejects.toThrow("Connection lost");

  expect(await find("a")).toBe("A");
});
