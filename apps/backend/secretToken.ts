import { hash, randomBytes } from "node:crypto";

export function randomToken(): string {
  return randomBytes(24).toString("base64url");
}

/** Tokens are stored hashed, so a copy of the database signs nobody in. */
export function hashToken(token: string): string {
  return hash("sha256", token, "base64url");
}
