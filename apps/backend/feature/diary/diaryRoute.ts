import { Hono } from "hono";

import type { Dependencies } from "../../dependencies";
import type { SignedInContext } from "../../middleware/signedIn";
import { makeDiaryUsecase } from "./diaryUsecase";

export function makeDiaryRoute(
  dependencies: Dependencies,
): Hono<SignedInContext> {
  const diary = makeDiaryUsecase(dependencies);

  return new Hono<SignedInContext>()
    .get("/diary", async (context) =>
      context.json(await diary.status(context.var.caller.id)),
    )
    .post("/diary/recheck", async (context) =>
      context.json(await diary.recheck(context.var.caller.id)),
    )
    .get("/diary/places", async (context) =>
      context.json({ places: await diary.recentPlaces(context.var.caller.id) }),
    )
    .post("/diary/safety-note/read", async (context) => {
      await diary.markSafetyNoteRead(context.var.caller.id);
      return context.body(null, 204);
    });
}
