import { t } from "@lednacek/i18n";
import type { Context } from "hono";
import { html, raw } from "hono/html";
import type { Child } from "hono/jsx";
import type { ContentfulStatusCode } from "hono/utils/http-status";

import { PageFooter } from "./PageFooter";
import { pageStyle } from "./pageStyle";

export type Page = {
  title: string;
  content: Child;
  status?: ContentfulStatusCode;
};

// A page's address can be a secret, so it is neither framed nor passed on.
const PAGE_HEADERS = {
  "Content-Security-Policy":
    "default-src 'none'; style-src 'unsafe-inline'; img-src 'self'; font-src 'self'; form-action 'self'; frame-ancestors 'none'",
  "Referrer-Policy": "no-referrer",
  "X-Robots-Tag": "noindex",
};

function Document({ title, content }: Page) {
  return (
    <html lang="cs">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} · ${t("appName")}`}</title>
        <link rel="icon" href="/page/mark.svg" />
        <style>{raw(pageStyle)}</style>
      </head>
      <body>
        <header>
          <img src="/page/mark.svg" alt="" width={48} height={48} />
          {t("appName")}
        </header>
        <main>
          <h1>{title}</h1>
          {content}
        </main>
        <PageFooter />
      </body>
    </html>
  );
}

/** A page for browsers, in the app's look and without scripts. */
export function renderPage(
  context: Context,
  page: Page,
): Response | Promise<Response> {
  return context.html(
    html`<!doctype html>${<Document {...page} />}`,
    page.status ?? 200,
    PAGE_HEADERS,
  );
}
