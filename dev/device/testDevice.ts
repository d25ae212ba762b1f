import type {
  Device,
  PushToken,
  TextStore,
} from "@lednacek/mobile/src/device/Device";

import { makeChannel, makeStore } from "./channel";
import { TestMap } from "./TestMap";
import { type Answers, defaultAnswers, emptyRecords } from "./testDeviceState";

function orThrow<Value>(answer: Value | Error): Value {
  if (answer instanceof Error) throw answer;
  return answer;
}

function storeIn(
  answers: Answers,
  key: "storedToken" | "storedInvitation",
): TextStore {
  return {
    read: async () => answers[key],
    async write(text) {
      answers[key] = text;
    },
    async clear() {
      answers[key] = null;
    },
  };
}

/**
 * A phone for screen tests: hand `device` to the app, assign to `answers`, read `records`.
 * The other functions push an event into the app, so call them inside `act`.
 */
export function makeTestDevice(firstAnswers: Partial<Answers> = {}) {
  const answers = { ...defaultAnswers(), ...firstAnswers };
  const records = emptyRecords();
  const online = makeStore(true);
  const links = makeChannel<string>();
  const pushTokens = makeChannel<PushToken>();
  const pushArrivals = makeChannel<void>();
  const pushTaps = makeChannel<unknown>();
  const tapsBeforeLaunch: unknown[] = [];

  const device: Device = {
    location: {
      async getFix() {
        records.fixesAsked += 1;
        return answers.location;
      },
    },
    MapView: TestMap,
    links: {
      async openSettings() {
        records.settingsOpened += 1;
      },
      async open(url) {
        records.openedUrls.push(url);
      },
      getInitial: async () => answers.initialLink,
      subscribe: links.subscribe,
    },
    dialogs: {
      async pickDate(question) {
        records.dateQuestions.push(question);
        return answers.dates.shift() ?? null;
      },
      pickTime: async () => answers.times.shift() ?? null,
      async confirm(confirmation) {
        records.confirmations.push(confirmation);
        return answers.confirm;
      },
    },
    Overlay: () => null,
    tokenStore: storeIn(answers, "storedToken"),
    invitationStore: storeIn(answers, "storedInvitation"),
    network: { subscribe: online.subscribe },
    push: {
      getPermission: async () => answers.pushPermission,
      async requestPermission() {
        records.pushPermissionAsked += 1;
        if (answers.pushPermission === "undetermined") {
          answers.pushPermission = answers.pushPermissionOnceAsked;
        }
        return answers.pushPermission;
      },
      getToken: async () => answers.pushToken,
      onTokenChange: pushTokens.subscribe,
      onArrival: pushArrivals.subscribe,
      onTap(listener) {
        for (const data of tapsBeforeLaunch.splice(0)) listener(data);
        return pushTaps.subscribe(listener);
      },
    },
    google: { getIdToken: async () => orThrow(answers.googleIdToken) },
    photos: { pick: async (limit) => orThrow(answers.photos).slice(0, limit) },
    images: {
      async capture(_view, size) {
        const uri = `file:///captures/${records.captures.length + 1}.png`;
        records.captures.push({ uri, ...size });
        return uri;
      },
      async saveToGallery(uri) {
        if (answers.gallery === "saved") records.gallery.push(uri);
        return answers.gallery;
      },
    },
    share: {
      async file(file) {
        records.sharedFiles.push({
          ...file,
          text: Buffer.from(file.bytes).toString(),
        });
      },
      async image(uri) {
        records.sharedImages.push(uri);
      },
      async text(text) {
        records.sharedTexts.push(text);
      },
    },
    calendar: {
      async addEvents(events) {
        if (answers.calendar === "added")
          records.calendarEvents.push(...events);
        return answers.calendar;
      },
    },
    haptics: {
      success: () => records.haptics.push("success"),
      warning: () => records.haptics.push("warning"),
      selection: () => records.haptics.push("selection"),
    },
    crashReports: {
      enable(userId) {
        records.crashReportUserId = userId;
      },
      disable() {
        records.crashReportUserId = null;
      },
      record(error) {
        if (records.crashReportUserId) records.crashReports.push(error);
      },
    },
    randomUuid: () => crypto.randomUUID(),
  };

  return {
    device,
    answers,
    records,
    setOnline: online.set,
    openLink: links.send,
    rotatePushToken: pushTokens.send,
    receivePush: pushArrivals.send,
    /** Before the app is rendered, this is the tap that starts it. */
    tapPush(data: unknown) {
      if (pushTaps.hasListeners()) pushTaps.send(data);
      else tapsBeforeLaunch.push(data);
    },
  };
}
