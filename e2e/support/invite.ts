import type { Page } from "@playwright/test";

import { press, text } from "./gestures";

/**
 * Takes the invitation of the activity that is open on the phone, visits it in the browser, and
 * gives the link by which its page opens the app.
 */
export async function invite(phone: Page, browser: Page): Promise<string> {
  await press(phone, "Pozvat");
  await browser.goto(await text(phone, /\/invitation\//).innerText());
  return browser
    .getByRole("link", { name: "Otevřít v aplikaci" })
    .evaluate((link: HTMLAnchorElement) => link.href);
}
