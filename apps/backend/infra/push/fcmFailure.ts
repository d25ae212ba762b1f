import { z } from "zod";

import { type Delivery, failedWith } from "./pushGateway";

const detailSchema = z.object({
  errorCode: z.string().optional(),
  fieldViolations: z
    .array(z.object({ field: z.string().optional() }))
    .default([]),
});

// A proxy's 502 is HTML, and some of Google's own errors have no details.
const bodySchema = z
  .object({
    error: z.object({
      message: z.string().default(""),
      details: z.array(detailSchema).default([]),
    }),
  })
  .catch({ error: { message: "", details: [] } });

type FcmFailure = { status: number; code?: string; blamesToken: boolean };

export function parseFcmFailure(status: number, body: unknown): FcmFailure {
  const { message, details } = bodySchema.parse(body).error;
  const violations = details.flatMap((detail) => detail.fieldViolations);
  return {
    status,
    code: details.find((detail) => detail.errorCode)?.errorCode,
    blamesToken:
      violations.some(({ field }) => field === "message.token") ||
      message.includes("registration token"),
  };
}

/** Whether a fresh access token might get the same push through. */
export function mayBeAccessFault({ status, code }: FcmFailure): boolean {
  const isAboutPhone = code === "UNREGISTERED" || code === "SENDER_ID_MISMATCH";
  return [401, 403, 404].includes(status) && !isAboutPhone;
}

/** Only a verdict on the token drops it: a wrong set-up would otherwise wipe them all. */
export function toDelivery({
  status,
  code,
  blamesToken,
}: FcmFailure): Delivery {
  if (code === "UNREGISTERED") return { outcome: "dead" };
  if (status === 400 && blamesToken) return { outcome: "dead" };
  return failedWith(status, code);
}
