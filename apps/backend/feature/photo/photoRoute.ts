import { t } from "@lednacek/i18n";
import { idSchema } from "@lednacek/types/fields";
import { PHOTO_PART } from "@lednacek/types/photo";
import { Hono } from "hono";
import { z } from "zod";

import type { Dependencies } from "../../dependencies";
import { limitBody } from "../../middleware/limitBody";
import type { SignedInContext } from "../../middleware/signedIn";
import { validate } from "../../middleware/validate";
import { makePhotoUsecase } from "./photoUsecase";

const MAX_MEGABYTES = 4;

const photoPath = validate("param", z.object({ photoId: idSchema }));
const uploadSchema = z.object({
  [PHOTO_PART]: z.file(t("photo:refusal.missing")),
});

export function makePhotoRoute(
  dependencies: Dependencies,
): Hono<SignedInContext> {
  const photos = makePhotoUsecase(dependencies);

  return new Hono<SignedInContext>()
    .post(
      "/photos",
      limitBody(
        MAX_MEGABYTES * 1024 * 1024,
        t("photo:refusal.tooLarge", { max: MAX_MEGABYTES }),
      ),
      validate("form", uploadSchema),
      async (context) => {
        const { photo } = context.req.valid("form");
        return context.json(
          await photos.upload(context.var.caller.id, photo),
          201,
        );
      },
    )
    .get("/photos/:photoId", photoPath, async (context) => {
      const { photoId } = context.req.valid("param");
      const bytes = await photos.read(context.var.caller.id, photoId);
      return context.body(bytes, 200, { "Content-Type": "image/jpeg" });
    });
}
