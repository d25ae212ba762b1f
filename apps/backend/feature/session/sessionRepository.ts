import type { sessions } from "@lednacek/drizzle/schema/sessions";

export type SessionRow = typeof sessions.$inferSelect;
