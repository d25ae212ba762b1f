import { zValidator } from "@hono/zod-validator";
import type { z } from "zod";

import { invalid, notFound } from "../refusal";

function messagesByField(issues: z.core.$ZodIssue[]): Record<string, string> {
  const fields: Record<string, string> = {};
  for (const issue of issues) fields[issue.path.join(".")] ??= issue.message;
  return fields;
}

/** Wrong input is 422 with a message for each field. A malformed id in the path is 404. */
export function validate<
  Target extends "json" | "query" | "param" | "form",
  Schema extends z.ZodType,
>(target: Target, schema: Schema) {
  return zValidator(target, schema, (result) => {
    if (result.success) return;
    throw target === "param"
      ? notFound()
      : invalid(messagesByField(result.error.issues));
  });
}
