import * as Notifications from "expo-notifications";

import { makePush } from "../push";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  addPushTokenListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const tap = {
  notification: {
    request: { identifier: "1", content: { data: { screen: "Notices" } } },
  },
};

function heardThrough(subscribe) {
  const heard = [];
  subscribe((value) => heard.push(value));
  return heard;
}

function emit(addListener, value) {
  addListener.mock.lastCall[0](value);
}

afterEach(() => jest.useRealTimers());

it("counts a permission that can still be asked for as undetermined", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: "denied",
    granted: false,
    canAskAgain: true,
  });

  expect(await makePush().getPermission()).toBe("undetermined");
});

it("reports a first refusal as denied, though Android would ask again", async () => {
  Notifications.requestPermissionsAsync.mockResolvedValue({
    granted: false,
    canAskAgain: true,
  });

  expect(await makePush().requestPermission()).toBe("denied");
});

it("gives the token with its platform", async () => {
  Notifications.getDevicePushTokenAsync.mockResolvedValue({
    type: "ios",
    data: "ab12",
  });

  expect(await makePush().getToken()).toEqual({
    token: "ab12",
    platform: "ios",
  });
});

it("has no token in a build that cannot receive pushes", async () => {
  Notifications.getDevicePushTokenAsync.mockRejectedValue(
    new Error("no Firebase"),
  );

  expect(await makePush().getToken()).toBeNull();
});

it("stops waiting for a token that never comes", async () => {
  jest.useFakeTimers();
  Notifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

  const token = makePush().getToken();
  await jest.advanceTimersByTimeAsync(10_000);

  expect(await token).toBeNull();
});

it("reports a token only when it differs from the last", () => {
  const heard = heardThrough(makePush().onTokenChange);

  for (const data of ["old", "old", "new"]) {
    emit(Notifications.addPushTokenListener, { type: "android", data });
  }

  expect(heard.map(({ token }) => token)).toEqual(["old", "new"]);
});

it("hands over the tap that started the app", () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(tap);

  expect(heardThrough(makePush().onTap)).toEqual([{ screen: "Notices" }]);
});

it("hands over a tap once when it arrives twice", () => {
  const heard = heardThrough(makePush().onTap);

  emit(Notifications.addNotificationResponseReceivedListener, tap);
  emit(Notifications.addNotificationResponseReceivedListener, tap);

  expect(heard).toEqual([{ screen: "Notices" }]);
});
