// The entry point that `startTestServer` spawns: the real backend over HTTP, with controls.
import { once } from "node:events";
import { createServer } from "node:http";

import { getRequestListener } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { makeModerationUsecase } from "@lednacek/backend/feature/report/moderationUsecase";
import { Hono } from "hono";

import { listenOnLoopback } from "../server/listenOnLoopback";
import { growClub } from "./largeClub";
import { makeLocalTestServer } from "./localTestServer";

const [staticDirectory] = process.argv.slice(2);

// Tests reuse connections, and one that the server closes just then fails with ECONNRESET.
const listener = createServer({ keepAliveTimeout: 0 });
const url = `http://${await listenOnLoopback(listener)}`;

const server = makeLocalTestServer(url);
await server.open();

const unanswered = new Set<Promise<Response>>();

const app = new Hono()
  .post("/test/clock", async (context) => {
    await server.setClock(await context.req.text());
    return context.json({});
  })
  .post("/test/reset", async (context) => {
    // A test may end while the app is still saving, and that must not reach the next test.
    await Promise.allSettled(unanswered);
    await server.reset();
    return context.json({});
  })
  .post("/test/growClub", async (context) => {
    await growClub(server.dependencies.database, await context.req.text());
    return context.json({});
  })
  .post("/test/blockUser", async (context) => {
    const moderation = makeModerationUsecase(server.dependencies);
    await moderation.blockUser(await context.req.text());
    return context.json({});
  })
  .post("/test/takeRequests", (context) => {
    const logged = server.logLines.splice(0).map((line) => JSON.parse(line));
    return context.json(
      logged
        .filter(({ route }) => route)
        .map(({ method, route }) => `${method} ${route}`),
    );
  })
  .post("/test/mails", async (context) => context.json(await server.mails()))
  .post("/test/pushes", async (context) => context.json(await server.pushes()));
if (staticDirectory) app.get("*", serveStatic({ root: staticDirectory }));
app.all("*", (context) => {
  const reply = Promise.resolve(
    server.app().fetch(context.req.raw, context.env),
  );
  unanswered.add(reply);
  return reply.finally(() => unanswered.delete(reply));
});
listener.on("request", getRequestListener(app.fetch));

process.send?.(url);
// This fires when the test closes the server, and also when the test's process dies.
await once(process, "disconnect");
await server.close();
process.exit();
