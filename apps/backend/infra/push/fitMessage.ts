import type { PushMessage } from "./pushSender";

const GATEWAY_LIMIT_BYTES = 4096;
// Room for the keys and settings that either gateway's payload adds.
const ENVELOPE_BYTES = 512;
const MESSAGE_BYTES = GATEWAY_LIMIT_BYTES - ENVELOPE_BYTES;

function jsonBytes(value: unknown): number {
  return Buffer.byteLength(JSON.stringify(value));
}

/** Shortens the text to what both gateways take. The app shows it whole. */
export function fitMessage(message: PushMessage): PushMessage {
  if (jsonBytes(message) <= MESSAGE_BYTES) return message;

  let room = MESSAGE_BYTES - jsonBytes({ ...message, body: "…" });
  let body = "";
  for (const character of message.body) {
    room -= jsonBytes(character) - jsonBytes("");
    if (room < 0) break;
    body += character;
  }
  return { ...message, body: `${body}…` };
}
