import { defineConfig } from "drizzle-kit";

export default defineConfig({
  dialect: "postgresql",
  casing: "snake_case",
  schema: "./infra/drizzle/schema",
  out: "./infra/drizzle/migrations",
});
