import { z } from "zod";

export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  /** A message for each wrong field, keyed by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
});

export type RefusalBody = z.infer<typeof refusalSchema>;
