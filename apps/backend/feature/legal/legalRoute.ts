import { Hono } from "hono";

import type { Dependencies } from "../../dependencies";
import { renderPage } from "../../page/renderPage";
import { legalPage } from "./legalPage";

export function makeLegalRoute({ settings }: Dependencies): Hono {
  return new Hono()
    .get("/", (context) => renderPage(context, legalPage("front", settings)))
    .get("/privacy", (context) =>
      renderPage(context, legalPage("privacy", settings)),
    )
    .get("/terms", (context) =>
      renderPage(context, legalPage("terms", settings)),
    )
    .get("/contact", (context) =>
      renderPage(context, legalPage("contact", settings)),
    );
}
