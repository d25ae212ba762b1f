import type { Connection } from "../../infra/database/database";
import { makeRateLimit } from "../../rateLimit/rateLimit";

/**
 * Limits wrong passwords. A guess is spent before it is checked, so that many sent at once are all
 * counted, and refunded if it was right.
 */
export function makeGuessLimit(database: Connection) {
  // The tight limit is for one network, so that a stranger cannot lock the owner out.
  const ofPair = makeRateLimit(database, {
    name: "guessPair",
    times: 10,
    perMinutes: 15,
  });
  const ofEmail = makeRateLimit(database, {
    name: "guessEmail",
    times: 100,
    perMinutes: 60,
  });
  const ofNetwork = makeRateLimit(database, {
    name: "guessNetwork",
    times: 500,
    perMinutes: 15,
  });

  return {
    async spend(email: string, network: string): Promise<void> {
      await ofNetwork.spend(network);
      await ofPair.spend(email, network);
      await ofEmail.spend(email);
    },

    async refund(email: string, network: string): Promise<void> {
      await Promise.all([
        ofNetwork.refund(network),
        ofPair.refund(email, network),
        ofEmail.refund(email),
      ]);
    },
  };
}
