import type { Connection } from "../../infra/database/database";
import { makeRateLimit } from "../../rateLimit/rateLimit";

/** Limits a mail that anybody can have us send by typing an address, known to us or not. */
export function makeMailLimit(database: Connection, name: string) {
  const ofNetwork = makeRateLimit(database, {
    name: `${name}Network`,
    times: 200,
    perMinutes: 60,
  });
  const ofEmail = makeRateLimit(database, {
    name: `${name}Email`,
    times: 5,
    perMinutes: 60,
  });

  return {
    async spend(email: string, network: string): Promise<void> {
      await ofNetwork.spend(network);
      await ofEmail.spend(email);
    },
  };
}
