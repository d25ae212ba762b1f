import { sql } from "drizzle-orm";
import { type Env, Hono } from "hono";
import { except } from "hono/combine";

import type { Dependencies } from "./dependencies";
import type { MakeRoute } from "./feature/feature";
import { features } from "./feature/features";
import { answerError } from "./middleware/answerError";
import { limitBody } from "./middleware/limitBody";
import { logRequests } from "./middleware/logRequests";
import { setReplyHeaders } from "./middleware/setReplyHeaders";
import { requireActiveAccount, requireSignIn } from "./middleware/signedIn";
import { makePageAssetRoute } from "./page/pageAssetRoute";
import { notFound } from "./refusal";

const MAX_BODY_BYTES = 32 * 1024;

export function makeApp(dependencies: Dependencies): Hono {
  const { database, clock, logger } = dependencies;
  const app = new Hono();

  app.onError(answerError(logger));
  app.notFound((context) => context.json(notFound().body, 404));
  app.use(logRequests(logger), setReplyHeaders(clock));
  app.on(
    ["POST", "PUT", "PATCH", "DELETE"],
    "*",
    // The photo upload sets a larger limit of its own.
    except(
      (context) => context.req.path === "/photos",
      limitBody(MAX_BODY_BYTES),
    ),
  );

  app.get("/health", async (context) => {
    await database.execute(sql`select 1`);
    return context.body(null, 204);
  });

  app.route("/", makePageAssetRoute());

  function add<Context extends Env>(
    routes: MakeRoute<Hono<Context>>[] = [],
  ): void {
    for (const makeRoute of routes) app.route("/", makeRoute(dependencies));
  }

  // Each guard covers every route that is added after it.
  for (const feature of features) add(feature.publicRoutes);
  app.use(requireSignIn(dependencies));
  for (const feature of features) add(feature.accountRoutes);
  app.use(requireActiveAccount);
  for (const feature of features) add(feature.routes);

  return app;
}
