import { mailedLinks, users } from "@lednacek/drizzle/schema/users";
import { and, eq, gt, isNull, lte } from "drizzle-orm";

import type { Database } from "../../infra/database/database";
import { hashToken, randomToken } from "../../secretToken";
import type { UserRow } from "./userRepository";

export type LinkPurpose = (typeof mailedLinks.$inferSelect)["purpose"];

/** A link that was replaced, cleared away or never made counts as expired. */
export type ClosedLink = { state: "used" | "expired" };

export type Link = { state: "open"; user: UserRow } | ClosedLink;

export function makeMailedLinkRepository(database: Database) {
  const hasToken = (token: string) =>
    eq(mailedLinks.tokenHash, hashToken(token));
  const isUnused = (userId: string, purpose: LinkPurpose) =>
    and(
      eq(mailedLinks.userId, userId),
      eq(mailedLinks.purpose, purpose),
      isNull(mailedLinks.usedAt),
    );

  return {
    /** Voids the user's open link of this purpose, and gives the new one's token. */
    async issue(
      userId: string,
      purpose: LinkPurpose,
      expiresAt: Date,
    ): Promise<string> {
      await database.delete(mailedLinks).where(isUnused(userId, purpose));
      const token = randomToken();
      await database
        .insert(mailedLinks)
        .values({ tokenHash: hashToken(token), userId, purpose, expiresAt });
      return token;
    },

    async find(token: string, purpose: LinkPurpose, now: Date): Promise<Link> {
      const [found] = await database
        .select({ link: mailedLinks, user: users })
        .from(mailedLinks)
        .innerJoin(users, eq(users.id, mailedLinks.userId))
        .where(and(hasToken(token), eq(mailedLinks.purpose, purpose)));
      if (found?.link.usedAt) return { state: "used" };
      if (!found || found.link.expiresAt <= now) return { state: "expired" };
      return { state: "open", user: found.user };
    },

    async hasOpen(
      userId: string,
      purpose: LinkPurpose,
      now: Date,
    ): Promise<boolean> {
      const isOpen = and(
        isUnused(userId, purpose),
        gt(mailedLinks.expiresAt, now),
      );
      return (await database.$count(mailedLinks, isOpen)) > 0;
    },

    async markUsed(token: string, now: Date): Promise<void> {
      await database
        .update(mailedLinks)
        .set({ usedAt: now })
        .where(hasToken(token));
    },

    async removeExpired(now: Date): Promise<void> {
      await database.delete(mailedLinks).where(lte(mailedLinks.expiresAt, now));
    },
  };
}
