import "./browserDevice.css";

import type {
  Device,
  PushPermission,
  TextStore,
} from "@lednacek/mobile/src/device/Device";

import { makeChannel, makeStore, type Store } from "../channel";
import { BrowserMap } from "./BrowserMap";
import { makeBrowserDialogs } from "./browserDialogs";
import {
  capture,
  downloadFile,
  downloadImage,
  pickPhotos,
} from "./browserFiles";
import { getFix } from "./browserLocation";
import { INVITATION_KEY, TOKEN_KEY } from "./storageKeys";

export type Controls = {
  online: Store<boolean>;
  /** What the app last handed to a part of the phone that a browser lacks. */
  lastHandedOver: Store<string>;
  openLink: (url: string) => void;
};

const doNothing = () => {};

function makeLocalStore(key: string): TextStore {
  return {
    read: async () => localStorage.getItem(key),
    write: async (text) => localStorage.setItem(key, text),
    clear: async () => localStorage.removeItem(key),
  };
}

export function makeBrowserDevice(): { device: Device; controls: Controls } {
  const online = makeStore(true);
  const lastHandedOver = makeStore("");
  const links = makeChannel<string>();
  const pushPermission = makeStore<PushPermission>("undetermined");

  window.addEventListener("online", () => online.set(true));
  window.addEventListener("offline", () => online.set(false));

  const device: Device = {
    ...makeBrowserDialogs(),
    location: { getFix },
    MapView: BrowserMap,
    links: {
      openSettings: async () => lastHandedOver.set("Settings were opened."),
      async open(url) {
        if (url.startsWith("http")) window.open(url);
        else lastHandedOver.set(`Opened: ${url}`);
      },
      getInitial: async () =>
        new URLSearchParams(window.location.search).get("link"),
      subscribe: links.subscribe,
    },
    tokenStore: makeLocalStore(TOKEN_KEY),
    invitationStore: makeLocalStore(INVITATION_KEY),
    network: { subscribe: online.subscribe },
    push: {
      getPermission: async () => pushPermission.get(),
      async requestPermission() {
        pushPermission.set("granted");
        return "granted";
      },
      getToken: async () => null,
      onTokenChange: () => doNothing,
      onArrival: () => doNothing,
      onTap: () => doNothing,
    },
    photos: { pick: pickPhotos },
    images: {
      capture,
      async saveToGallery(uri) {
        downloadImage(uri);
        return "saved";
      },
    },
    share: {
      file: async (file) => downloadFile(file),
      image: async (uri) => downloadImage(uri),
      text: async (text) => lastHandedOver.set(`Shared: ${text}`),
    },
    calendar: {
      async addEvents(events) {
        lastHandedOver.set(`Events added to the calendar: ${events.length}`);
        return "added";
      },
    },
    haptics: { success: doNothing, warning: doNothing, selection: doNothing },
    crashReports: {
      enable: doNothing,
      disable: doNothing,
      record: console.error,
    },
    randomUuid: () => crypto.randomUUID(),
  };

  return {
    device,
    controls: { online, lastHandedOver, openLink: links.send },
  };
}
