import * as Location from "expo-location";

import { getFix } from "../location";

jest.mock("expo-location", () => ({
  Accuracy: { High: "high" },
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

function position({ latitude = 50, accuracy = 12, ageMs = 0 } = {}) {
  return {
    coords: { latitude, longitude: 14.4, accuracy },
    timestamp: Date.now() - ageMs,
  };
}

const askedOptions = () => Location.getCurrentPositionAsync.mock.lastCall[0];

beforeEach(() => {
  jest.useFakeTimers();
  Location.hasServicesEnabledAsync.mockResolvedValue(true);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: true,
  });
  Location.getCurrentPositionAsync.mockResolvedValue(position());
});

afterEach(() => jest.useRealTimers());

it("asks for a fix at high accuracy", async () => {
  await getFix();

  expect(askedOptions().accuracy).toBe("high");
});

it("makes do with GPS where Google's location service is off", async () => {
  await getFix();

  expect(askedOptions().mayShowUserSettingsDialog).toBe(false);
});

it("counts a missing accuracy as zero", async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(
    position({ accuracy: null }),
  );

  expect(await getFix()).toEqual({
    kind: "fix",
    lat: 50,
    lng: 14.4,
    accuracy: 0,
  });
});

it("blames switched-off services before a missing permission", async () => {
  Location.hasServicesEnabledAsync.mockResolvedValue(false);
  Location.requestForegroundPermissionsAsync.mockResolvedValue({
    granted: false,
  });

  expect(await getFix()).toEqual({ kind: "servicesOff" });
});

it.each([
  [{ granted: false }, "denied"],
  [{ granted: true, android: { accuracy: "coarse" } }, "approximate"],
  [{ granted: true, ios: { accuracy: "reduced" } }, "approximate"],
])("reads the permission %j as %s", async (permission, kind) => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);

  expect(await getFix()).toEqual({ kind });
});

it("gives up after fifteen seconds without a fix", async () => {
  Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));

  const answer = getFix();
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await answer).toEqual({ kind: "timedOut" });
});

it("asks again when the first fix is from the way here", async () => {
  Location.getCurrentPositionAsync.mockResolvedValueOnce(
    position({ latitude: 49.9, ageMs: 600_000 }),
  );

  expect(await getFix()).toMatchObject({ kind: "fix", lat: 50 });
});

it("does not pass on a fix that the phone marks as invalid", async () => {
  Location.getCurrentPositionAsync.mockResolvedValue(
    position({ accuracy: -1 }),
  );

  expect(await getFix()).toEqual({ kind: "timedOut" });
});

it("treats a failure of the system as no fix", async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error("unavailable"));

  expect(await getFix()).toEqual({ kind: "timedOut" });
});
