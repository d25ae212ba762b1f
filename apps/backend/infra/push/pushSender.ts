import type { PushPlatform } from "@lednacek/domain/vocabulary";

export type PushToken = { token: string; platform: PushPlatform };

export type PushMessage = {
  title: string;
  body: string;
  /** The screen that a tap opens. */
  data: Record<string, string>;
};

export type PushSender = {
  /** The caller forgets the dead tokens, and sends again to the retry tokens alone. */
  send(
    tokens: PushToken[],
    message: PushMessage,
  ): Promise<{ deadTokens: string[]; retryTokens: string[] }>;
  close(): Promise<void>;
};
