import type { PushPlatform } from "@lednacek/domain/vocabulary";
import type { Logger } from "pino";

import { type ApnsOptions, makeApnsGateway } from "./apnsAdapter";
import { type FcmOptions, makeFcmGateway } from "./fcmAdapter";
import { fitMessage } from "./fitMessage";
import type { Delivery, PushGateway } from "./pushGateway";
import type { PushMessage, PushSender, PushToken } from "./pushSender";

const PUSHES_AT_ONCE = 50;

const NOT_CONFIGURED: PushGateway = {
  deliver: async () => ({ outcome: "refused", reason: "not configured" }),
};

type Result = PushToken & Delivery;

function tokensWith(outcome: Delivery["outcome"], results: Result[]): string[] {
  return results
    .filter((result) => result.outcome === outcome)
    .map(({ token }) => token);
}

/** One line a send, however many phones it failed for. */
function logFailures(logger: Logger, results: Result[]): void {
  const failures: Record<string, number> = {};
  for (const result of results) {
    if (!("reason" in result)) continue;
    const failure = `${result.platform}: ${result.reason}`;
    failures[failure] = (failures[failure] ?? 0) + 1;
  }
  if (Object.keys(failures).length > 0) {
    logger.warn({ failures }, "Some pushes were not sent");
  }
}

export function makeGatewayPushSender({
  apns,
  fcm,
  logger,
}: {
  apns?: ApnsOptions;
  fcm?: FcmOptions;
  logger: Logger;
}): PushSender {
  const gateways: Record<PushPlatform, PushGateway> = {
    ios: apns ? makeApnsGateway(apns) : NOT_CONFIGURED,
    android: fcm ? makeFcmGateway(fcm) : NOT_CONFIGURED,
  };

  async function deliver(
    { token, platform }: PushToken,
    message: PushMessage,
  ): Promise<Result> {
    const delivery = await gateways[platform].deliver(token, message);
    return { token, platform, ...delivery };
  }

  return {
    async send(tokens, message) {
      const fitted = fitMessage(message);
      const results: Result[] = [];
      for (let start = 0; start < tokens.length; start += PUSHES_AT_ONCE) {
        const batch = tokens
          .slice(start, start + PUSHES_AT_ONCE)
          .map((token) => deliver(token, fitted));
        results.push(...(await Promise.all(batch)));
      }

      logFailures(logger, results);
      return {
        deadTokens: tokensWith("dead", results),
        retryTokens: tokensWith("retry", results),
      };
    },

    async close() {
      for (const gateway of Object.values(gateways)) gateway.close?.();
    },
  };
}
