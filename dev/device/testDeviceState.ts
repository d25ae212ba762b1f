import type {
  CalendarEvent,
  Confirmation,
  DateQuestion,
  LocationAnswer,
  PickedFile,
  PixelSize,
  PushPermission,
  PushToken,
  SharedFile,
} from "@lednacek/mobile/src/device/Device";
import { Platform } from "react-native";

import { BRANIK } from "../seed/places";
import { fixAt } from "./positions";

/** What the phone and its user will say. A test assigns to these. */
export type Answers = {
  location: LocationAnswer | Promise<LocationAnswer>;
  /** Each picker takes the first of its list. With none left, the user backs out. */
  dates: string[];
  times: string[];
  confirm: boolean;
  photos: PickedFile[] | Error;
  googleIdToken: string | null | Error;
  storedToken: string | null;
  storedInvitation: string | null;
  initialLink: string | null;
  pushPermission: PushPermission;
  pushPermissionOnceAsked: PushPermission;
  pushToken: PushToken | null;
  gallery: "saved" | "denied";
  calendar: "added" | "denied" | "noCalendar";
};

/** What the app did to the phone. A test reads these. */
type Records = {
  fixesAsked: number;
  settingsOpened: number;
  pushPermissionAsked: number;
  openedUrls: string[];
  dateQuestions: DateQuestion[];
  confirmations: Confirmation[];
  captures: (PixelSize & { uri: string })[];
  gallery: string[];
  sharedFiles: (SharedFile & { text: string })[];
  sharedImages: string[];
  sharedTexts: string[];
  calendarEvents: CalendarEvent[];
  haptics: ("success" | "warning" | "selection")[];
  crashReportUserId: string | null;
  crashReports: Error[];
};

export function defaultAnswers(): Answers {
  return {
    location: fixAt(BRANIK),
    dates: [],
    times: [],
    confirm: true,
    photos: [],
    googleIdToken: null,
    storedToken: null,
    storedInvitation: null,
    initialLink: null,
    pushPermission: "undetermined",
    pushPermissionOnceAsked: "granted",
    pushToken: {
      token: crypto.randomUUID().replaceAll("-", ""),
      platform: Platform.OS === "ios" ? "ios" : "android",
    },
    gallery: "saved",
    calendar: "added",
  };
}

export function emptyRecords(): Records {
  return {
    fixesAsked: 0,
    settingsOpened: 0,
    pushPermissionAsked: 0,
    openedUrls: [],
    dateQuestions: [],
    confirmations: [],
    captures: [],
    gallery: [],
    sharedFiles: [],
    sharedImages: [],
    sharedTexts: [],
    calendarEvents: [],
    haptics: [],
    crashReportUserId: null,
    crashReports: [],
  };
}
