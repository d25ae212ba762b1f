import type { Hono } from "hono";

import type { Dependencies } from "../dependencies";
import type { Job } from "../infra/jobs/job";
import type { SignedInContext } from "../middleware/signedIn";

export type MakeRoute<Route> = (dependencies: Dependencies) => Route;

/** What a feature's `index.ts` offers to the app. Its routes carry their full paths. */
export type Feature = {
  /** For anybody: signing in, and the pages for browsers. */
  publicRoutes?: MakeRoute<Hono>[];
  /** For anybody signed in, a child waiting for a guardian and a blocked user included. */
  accountRoutes?: MakeRoute<Hono<SignedInContext>>[];
  /** For active accounts. */
  routes?: MakeRoute<Hono<SignedInContext>>[];
  jobs?: Job[];
};
