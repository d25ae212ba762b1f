import { randomInt } from "node:crypto";

import { z } from "zod";

import type { Dependencies } from "../../dependencies";
import type { Database } from "../../infra/database/database";
import { queuedJob } from "../../infra/jobs/job";
import { type Push, pushSchema, userNamedIn } from "./push";
import { makePushTokenRepository } from "./pushTokenRepository";
import { makeReminderRepository } from "./reminderRepository";

// The gateways ask for growing waits with some jitter. After the last one the push is given up.
const RETRY_DELAYS_MIN = [1, 15, 60];
const MAX_JITTER_SECONDS = 30;

const deliverySchema = z.object({
  push: pushSchema,
  retry: z
    .object({ count: z.number(), tokens: z.array(z.string()) })
    .optional(),
});

async function isOutdated(
  database: Database,
  { onlyBeforeSessionId: sessionId }: Push,
  now: Date,
): Promise<boolean> {
  if (!sessionId) return false;
  return !(await makeReminderRepository(database).isStillAhead(sessionId, now));
}

async function deliver(
  { database, clock, pushSender }: Dependencies,
  { push, retry }: z.infer<typeof deliverySchema>,
): Promise<void> {
  if (await isOutdated(database, push, clock())) return;

  const pushTokens = makePushTokenRepository(database);
  // Looked up for a retry too: the phone may have changed hands, or its owner may have left.
  const audience = await pushTokens.listFor(push, clock());
  const tokens = audience.filter(
    ({ token }) => !retry || retry.tokens.includes(token),
  );
  if (tokens.length === 0) return;

  const { deadTokens, retryTokens } = await pushSender.send(tokens, {
    title: push.title,
    body: push.body,
    data: push.screen,
  });
  if (deadTokens.length > 0) await pushTokens.remove(deadTokens);

  const retriesMade = retry?.count ?? 0;
  const delayMin = RETRY_DELAYS_MIN[retriesMade];
  if (retryTokens.length === 0 || delayMin === undefined) return;
  await pushJob.enqueue(
    database,
    { push, retry: { count: retriesMade + 1, tokens: retryTokens } },
    {
      delaySeconds: delayMin * 60 + randomInt(MAX_JITTER_SECONDS),
      aboutUserId: userNamedIn(push),
    },
  );
}

export const pushJob = queuedJob("sendPush", deliverySchema, deliver);
