import * as Linking from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";

import type { Device } from "../Device";

// Google's redirect and the development client arrive on other schemes.
function isAppLink(url: string): boolean {
  return url.startsWith("lednacek://");
}

export const links: Device["links"] = {
  openSettings: Linking.openSettings,
  async open(url) {
    if (/^https?:/.test(url)) await openBrowserAsync(url);
    else await Linking.openURL(url);
  },
  async getInitial() {
    const url = Linking.getLinkingURL();
    // Android's process outlives a closed app, which would follow the link again when reopened.
    Linking.clearInitialURL();
    return url && isAppLink(url) ? url : null;
  },
  subscribe(listener) {
    const subscription = Linking.addEventListener("url", ({ url }) => {
      // The library keeps each later link as the initial one too.
      Linking.clearInitialURL();
      if (isAppLink(url)) listener(url);
    });
    return () => subscription.remove();
  },
};
