import { numeric, timestamp } from "drizzle-orm/pg-core";

export const instant = () => timestamp({ withTimezone: true });

// Exact, because the average of a `real` 4.1 is 4.0999999.
export const temperature = () =>
  numeric({ precision: 3, scale: 1, mode: "number" });
