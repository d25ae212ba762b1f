import { setImmediate as endOfTurn } from "node:timers/promises";

/**
 * Lookups that arrive in the same turn of the event loop share one round trip. Each is answered by
 * a query that starts after it, and nothing is kept, so no answer is ever stale.
 */
export function batchLookups<Row>(
  findAll: (keys: string[]) => Promise<Map<string, Row>>,
): (key: string) => Promise<Row | undefined> {
  const waitingKeys: string[] = [];
  let found: Promise<Map<string, Row>>;

  return async (key) => {
    if (waitingKeys.length === 0)
      found = endOfTurn().then(() => findAll(waitingKeys.splice(0)));
    waitingKeys.push(key);
    return (await found).get(key);
  };
}
