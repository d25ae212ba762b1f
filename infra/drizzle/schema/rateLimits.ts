import { bigint, integer, pgTable, varchar } from "drizzle-orm/pg-core";

/** rate-limiter-flexible needs these columns, in this order. */
export const rateLimits = pgTable("rate_limits", {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  /** Milliseconds since 1970, by the machine's clock. */
  expire: bigint({ mode: "number" }),
});
