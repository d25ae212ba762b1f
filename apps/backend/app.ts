import { sql } from "drizzle-orm";
import { Hono } from "hono";
import { except } from "hono/combine";

import type { Dependencies } from "./dependencies";
import { features } from "./feature/features";
import { answerError } from "./middleware/answerError";
import { limitBody } from "./middleware/limitBody";
import { logRequests } from "./middleware/logRequests";
import { requireActiveAccount, requireSignIn } from "./middleware/signedIn";
import { tellPragueTime } from "./middleware/tellPragueTime";
import { makePageAssetRoute } from "./page/pageAssetRoute";
import { notFound } from "./refusal";

const MAX_BODY_BYTES = 32 * 1024;

export function makeApp(dependencies: Dependencies): Hono {
  const { database, clock, logger } = dependencies;
  const app = new Hono();

  app.onError(answerError(logger));
  app.notFound((context) => context.json(notFound().body, 404));
  app.use(logRequests(logger), tellPragueTime(clock));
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

  // Each guard covers every route that is added after it.
  for (const makeRoute of features.flatMap(
    (feature) => feature.publicRoutes ?? [],
  )) {
    app.route("/", makeRoute(dependencies));
  }
  app.use(requireSignIn(dependencies));
  for (const makeRoute of features.flatMap(
    (feature) => feature.accountRoutes ?? [],
  )) {
    app.route("/", makeRoute(dependencies));
  }
  app.use(requireActiveAccount);
  for (const makeRoute of features.flatMap((feature) => feature.routes ?? [])) {
    app.route("/", makeRoute(dependencies));
  }

  return app;
}
