import { t } from "@lednacek/i18n";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

import type { Connection } from "../infra/database/database";
import { Refusal } from "../refusal";
import { hashToken } from "../secretToken";

type Allowance = { name: string; times: number; perMinutes: number };

function tooOften(waitMs: number): Refusal {
  const seconds = Math.max(1, Math.ceil(waitMs / 1000));
  const minutes = Math.ceil(seconds / 60);
  const message =
    minutes <= 60
      ? t("server:tooOften.minutes", { count: minutes })
      : t("server:tooOften.hours", { count: Math.ceil(minutes / 60) });
  return new Refusal(
    429,
    { code: "tooOften", message },
    { "Retry-After": String(seconds) },
  );
}

// Hashed, so that the table holds no address and no key is too long for it.
function keyOf(subjects: string[]): string {
  return subjects.map(hashToken).join(":");
}

/**
 * Counts for each subject: a user's id, an email or a network address. It takes a connection of
 * its own, so call it before a transaction and not inside one.
 */
export function makeRateLimit(
  database: Connection,
  { name, times, perMinutes }: Allowance,
) {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: times,
    duration: perMinutes * 60,
  });

  return {
    /** Refuses with 429 once the allowance is used up. */
    async spend(...subjects: string[]): Promise<void> {
      await limiter.consume(keyOf(subjects)).catch((reason: unknown) => {
        throw reason instanceof RateLimiterRes
          ? tooOften(reason.msBeforeNext)
          : reason;
      });
    },

    async refund(...subjects: string[]): Promise<void> {
      await limiter.reward(keyOf(subjects));
    },
  };
}
