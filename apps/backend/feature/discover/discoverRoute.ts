import { discoverQuerySchema } from "@lednacek/types/discover";
import { Hono } from "hono";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { validate } from "../../middleware/validate";
import { makeDiscoverRepository } from "./discoverRepository";

export function makeDiscoverRoute({
  database,
  clock,
}: Dependencies): Hono<SignedInContext> {
  const activities = makeDiscoverRepository(database);

  return new Hono<SignedInContext>().get(
    "/activities",
    validate("query", discoverQuerySchema),
    async (context) =>
      context.json(
        await activities.search(context.req.valid("query"), clock()),
      ),
  );
}
