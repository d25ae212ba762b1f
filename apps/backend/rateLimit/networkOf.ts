import { isIPv6 } from "node:net";

import { getConnInfo } from "@hono/node-server/conninfo";
import type { Context } from "hono";
import { expandIPv6 } from "hono/utils/ipaddr";

import type { Settings } from "../dependencies";

// Each proxy appends the address that it saw. Whatever stands further left, the caller wrote.
function addressOf(context: Context, trustedProxies: number): string {
  const forwarded = context.req.header("X-Forwarded-For")?.split(",") ?? [];
  const connected = getConnInfo(context).remote.address ?? "";
  return [...forwarded, connected].at(-1 - trustedProxies)?.trim() ?? connected;
}

/** Where a request comes from: its IPv4 address, or the /64 that one IPv6 customer gets. */
export function networkOf(context: Context, settings: Settings): string {
  const address = addressOf(context, settings.trustedProxies).replace(
    /^::ffff:(?=\d+\.)/i,
    "",
  );
  if (!isIPv6(address)) return address;
  return expandIPv6(address).split(":").slice(0, 4).join(":");
}
