import type {
  PushMessage,
  PushSender,
  PushToken,
} from "@lednacek/backend/infra/push/pushSender";

/** A message and the tokens that it reached. */
type SentPush = { tokens: PushToken[]; message: PushMessage };

type RecordingPushSender = PushSender & {
  sent: SentPush[];
  /** Add a token here and it is answered as one of an uninstalled app. */
  deadTokens: Set<string>;
  /** Add a token here and sending to it fails, until it is deleted again. */
  failingTokens: Set<string>;
};

export function makeRecordingPushSender(
  onSend?: (push: SentPush) => void,
): RecordingPushSender {
  const sent: SentPush[] = [];
  const deadTokens = new Set<string>();
  const failingTokens = new Set<string>();

  return {
    sent,
    deadTokens,
    failingTokens,
    async send(tokens, message) {
      const reached = tokens.filter(
        ({ token }) => !deadTokens.has(token) && !failingTokens.has(token),
      );
      if (reached.length > 0) {
        const push = { tokens: reached, message };
        sent.push(push);
        onSend?.(push);
      }

      const addressed = tokens.map(({ token }) => token);
      return {
        deadTokens: addressed.filter((token) => deadTokens.has(token)),
        retryTokens: addressed.filter((token) => failingTokens.has(token)),
      };
    },
    async close() {},
  };
}
