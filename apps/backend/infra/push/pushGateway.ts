import type { PushMessage } from "./pushSender";

/**
 * "refused" is a fault of our set-up or payload: the token is kept and nothing is retried.
 * The reason is logged, so it holds codes and never the gateway's own sentences.
 */
export type Delivery =
  | { outcome: "sent" | "dead" }
  | { outcome: "retry" | "refused"; reason: string };

/** One platform's way to one phone. */
export type PushGateway = {
  deliver(token: string, message: PushMessage): Promise<Delivery>;
  close?(): void;
};

export const NO_ANSWER: Delivery = { outcome: "retry", reason: "no answer" };

/** A refusal that does not blame the token. Both gateways mean the same by a status. */
export function failedWith(status: number, code?: string): Delivery {
  const willPass = status === 429 || status >= 500;
  return {
    outcome: willPass ? "retry" : "refused",
    reason: code ? `${status} ${code}` : String(status),
  };
}
