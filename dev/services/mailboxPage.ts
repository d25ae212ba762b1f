import type { Mail } from "@lednacek/backend/infra/mail/mailer";
import { html, raw } from "hono/html";

export type ReceivedMail = Mail & { id: number; receivedAt: Date };

const STYLES = `
  :root { color-scheme: light dark; --line: light-dark(#d8e0e4, #2b3a41); --quiet: light-dark(#51636b, #9fb1b9); }
  * { box-sizing: border-box; margin: 0; }
  body { display: grid; grid-template-columns: 320px 1fr; height: 100vh; font: 15px/1.45 system-ui, sans-serif; }
  nav { overflow-y: auto; border-right: 1px solid var(--line); }
  h1, h2 { font-size: 17px; }
  h1, nav a, header { display: block; padding: 14px 20px; border-bottom: 1px solid var(--line); }
  nav a { color: inherit; text-decoration: none; }
  nav a:hover, nav a[aria-current="true"] { background: light-dark(#e6f3f6, #16303a); }
  small, .empty { display: block; color: var(--quiet); overflow-wrap: anywhere; }
  main { display: flex; flex-direction: column; min-width: 0; }
  iframe { flex: 1; min-height: 420px; border: 0; background: white; }
  details { padding: 14px 20px; border-top: 1px solid var(--line); }
  pre { margin-top: 12px; white-space: pre-wrap; overflow-wrap: anywhere; }
  .empty { margin: auto; padding: 20px; }
  @media (max-width: 720px) { body { grid-template: fit-content(30vh) 1fr / 1fr; } }
`;

const NO_MAIL = html`<p class="empty">
  No mail yet. Reset a password or register a child, then reload.
</p>`;

type Markup = ReturnType<typeof html>;

function mailLink(mail: ReceivedMail, isOpen: boolean): Markup {
  return html`<a href="/mails/${mail.id}" aria-current="${String(isOpen)}">
    <strong>${mail.subject}</strong>
    <small>${mail.to} · ${mail.receivedAt.toLocaleTimeString("cs")}</small>
  </a>`;
}

function openedMail(mail: ReceivedMail): Markup {
  // The mail's links open in the whole tab, not inside its frame.
  const frameSource = `<base target="_top">${mail.html}`;

  return html`<header>
      <h2>${mail.subject}</h2>
      <small>To ${mail.to}</small>
    </header>
    <iframe
      title="Mail"
      sandbox="allow-top-navigation-by-user-activation"
      srcdoc="${frameSource}"
    ></iframe>
    <details>
      <summary>Plain text</summary>
      <pre>${mail.text}</pre>
    </details>`;
}

export function mailboxPage(
  mails: ReceivedMail[],
  opened?: ReceivedMail,
): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Ledňáček mailbox</title>
        <style>${raw(STYLES)}</style>
      </head>
      <body>
        <nav>
          <h1>Ledňáček mailbox</h1>
          ${mails.map((mail) => mailLink(mail, mail === opened))}
        </nav>
        <main>${opened ? openedMail(opened) : NO_MAIL}</main>
      </body>
    </html>`;
}
