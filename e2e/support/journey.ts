import { TOKEN_KEY } from "@lednacek/dev/device/browser/storageKeys";
import {
  type RemoteTestServer,
  startTestServer,
} from "@lednacek/dev/testing/remoteTestServer";
import { test as base, expect, type Page } from "@playwright/test";

import { PREVIEW_EXPORT } from "./exportPreview";
import { findChromium } from "./findChromium";

type PhoneOptions = {
  /** Who is signed in on the phone. Nobody, unless given. */
  as?: { token: string };
  /** The `lednacek://` link that starts the app. */
  link?: string;
};

type Fixtures = {
  server: RemoteTestServer;
  openPhone: (options?: PhoneOptions) => Promise<Page>;
};

export const test = base.extend<Fixtures>({
  launchOptions: [
    ({ launchOptions }, provide) =>
      provide({ ...launchOptions, executablePath: findChromium() }),
    { scope: "worker" },
  ],

  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
  async server({}, provide) {
    const server = await startTestServer({ staticDirectory: PREVIEW_EXPORT });
    await provide(server);
    await server.close();
  },

  async openPhone({ browser, server }, provide) {
    const phones: Page[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async ({ as: person, link } = {}) => {
      const localStorage = person
        ? [{ name: TOKEN_KEY, value: person.token }]
        : [];
      const phone = await browser.newPage({
        storageState: {
          cookies: [],
          origins: [{ origin: server.url, localStorage }],
        },
      });
      phones.push(phone);
      phone.on("pageerror", (error) => uncaughtErrors.push(error));
      await phone.goto(
        link ? `${server.url}/?link=${encodeURIComponent(link)}` : server.url,
      );
      return phone;
    });

    await Promise.all(phones.map((phone) => phone.close()));
    expect(uncaughtErrors).toEqual([]);
  },
});
