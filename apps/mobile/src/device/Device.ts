import type { CalendarDate } from "@lednacek/domain/calendarDate";
import type { PushPlatform } from "@lednacek/domain/vocabulary";
import type { ComponentType } from "react";
import type { View } from "react-native";

import type { MapViewProps } from "./MapViewProps";

type Unsubscribe = () => void;

export type LocationAnswer =
  | { kind: "fix"; lat: number; lng: number; accuracy: number }
  | { kind: "denied" }
  | { kind: "approximate" }
  | { kind: "servicesOff" }
  | { kind: "timedOut" };

export type DateQuestion = {
  title: string;
  /** Where the picker opens. */
  value: CalendarDate;
  min?: CalendarDate;
  max?: CalendarDate;
  /** For a date many years away, which nobody wants to reach month by month. */
  yearFirst?: boolean;
};

/** `value` is a wall-clock time such as `17:30`. */
export type TimeQuestion = { title: string; value: string };

export type Confirmation = {
  title: string;
  message?: string;
  confirmLabel: string;
  /** "Zrušit" unless given. */
  cancelLabel?: string;
  destructive?: boolean;
};

/** One secret text that outlives the app's process. */
export type TextStore = {
  read: () => Promise<string | null>;
  write: (text: string) => Promise<void>;
  clear: () => Promise<void>;
};

/** After `denied` the system shows no question: only its settings can allow pushes. */
export type PushPermission = "granted" | "denied" | "undetermined";

export type PushToken = { token: string; platform: PushPlatform };

export type PickedPhoto = {
  /** A local address, for showing the photo before it is uploaded. */
  uri: string;
  width: number;
  height: number;
  /** A multipart body with the photo as its only part. */
  toFormData: (partName: string) => FormData;
};

export type PickedFile = PickedPhoto | "unreadable";

export type PixelSize = { width: number; height: number };

/** The name's extension tells iOS what the file is. */
export type SharedFile = { name: string; mimeType: string; bytes: Uint8Array };

/** Times carry their offset: `2027-01-09T08:00:00+01:00`. */
export type CalendarEvent = {
  title: string;
  startsAt: string;
  endsAt: string;
  location: string;
};

/** Everything the app asks of the phone. An entry point hands one to `App`. */
export type Device = {
  location: {
    /** Asks for permission where needed and takes one fresh fix. Never rejects. */
    getFix: () => Promise<LocationAnswer>;
  };
  /** Null in a build without a Maps key, where mounting a map would crash the app. */
  MapView: ComponentType<MapViewProps> | null;
  links: {
    openSettings: () => Promise<void>;
    /** A web page opens over the app; any other scheme goes to the system. */
    open: (url: string) => Promise<void>;
    /** The `lednacek://` link that started the app. It is given once. */
    getInitial: () => Promise<string | null>;
    subscribe: (listener: (url: string) => void) => Unsubscribe;
  };
  dialogs: {
    /** Both pickers give null when the user backs out. */
    pickDate: (question: DateQuestion) => Promise<CalendarDate | null>;
    pickTime: (question: TimeQuestion) => Promise<string | null>;
    confirm: (confirmation: Confirmation) => Promise<boolean>;
  };
  /** Hosts the dialogs that need a place in the tree. `App` renders it once, last. */
  Overlay: ComponentType;
  tokenStore: TextStore;
  /** Holds an invitation until the user can follow it, which may take a guardian days. */
  invitationStore: TextStore;
  network: {
    /** The listener hears the present state first, then each change. */
    subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
  };
  push: {
    getPermission: () => Promise<PushPermission>;
    requestPermission: () => Promise<PushPermission>;
    /** Null where the phone or the build cannot receive pushes. Never rejects. */
    getToken: () => Promise<PushToken | null>;
    onTokenChange: (listener: (token: PushToken) => void) => Unsubscribe;
    /** Tells of a push that arrives while the app is open. */
    onArrival: (listener: () => void) => Unsubscribe;
    /** Gives each tapped push's data once, beginning with the tap that started the app. */
    onTap: (listener: (data: unknown) => void) => Unsubscribe;
  };
  /** Null in a build without a Google client id for this platform. */
  google: {
    /** Null when the user backs out. */
    getIdToken: () => Promise<string | null>;
  } | null;
  photos: {
    /** A resized photo for each file that can be read. Empty when the user backs out. */
    pick: (limit: number) => Promise<PickedFile[]>;
  };
  images: {
    /** The local address of a PNG. The view needs `collapsable={false}` and a solid background. */
    capture: (view: View, size: PixelSize) => Promise<string>;
    saveToGallery: (uri: string) => Promise<"saved" | "denied">;
  };
  /** The share sheet does not tell whether the user sent anything. */
  share: {
    file: (file: SharedFile) => Promise<void>;
    image: (uri: string) => Promise<void>;
    text: (text: string) => Promise<void>;
  };
  calendar: {
    /** Events cannot be read back, so adding them twice duplicates them. */
    addEvents: (
      events: CalendarEvent[],
    ) => Promise<"added" | "denied" | "noCalendar">;
  };
  haptics: {
    success: () => void;
    warning: () => void;
    selection: () => void;
  };
  crashReports: {
    /** Nothing is collected until this is called. */
    enable: (userId: string) => void;
    disable: () => void;
    /** Sends the kind of error and where it arose, never its message. */
    record: (error: Error) => void;
  };
  randomUuid: () => string;
};
