import * as Location from "expo-location";

import type { LocationAnswer } from "../Device";
import { within } from "./within";

const FIX_TIMEOUT_MS = 15_000;
const OLDEST_FIX_MS = 60_000;

const FIX_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.High,
  // Android would ask to switch on Google's location service, and deny GPS too to whoever declines.
  mayShowUserSettingsDialog: false,
};

export async function getFix(): Promise<LocationAnswer> {
  try {
    return (await findObstacle()) ?? (await takeFix());
  } catch {
    // The errors differ by platform, and for the user each means "no fix, try again".
    return { kind: "timedOut" };
  }
}

async function findObstacle(): Promise<LocationAnswer | null> {
  // First, because iOS reports switched-off services as a denied permission.
  if (!(await Location.hasServicesEnabledAsync()))
    return { kind: "servicesOff" };

  const { granted, android, ios } =
    await Location.requestForegroundPermissionsAsync();
  if (!granted) return { kind: "denied" };
  if (android?.accuracy === "coarse" || ios?.accuracy === "reduced") {
    return { kind: "approximate" };
  }
  return null;
}

async function takeFix(): Promise<LocationAnswer> {
  const position = await within(FIX_TIMEOUT_MS, freshPosition());
  const accuracy = position?.coords.accuracy ?? 0;
  // iOS marks an invalid fix with a negative accuracy.
  if (!position || accuracy < 0) return { kind: "timedOut" };

  const { latitude, longitude } = position.coords;
  return { kind: "fix", lat: latitude, lng: longitude, accuracy };
}

/**
 * iOS may first answer with a fix from the way here. The second answer counts whatever its
 * age, or a phone whose clock runs ahead could never check in.
 */
async function freshPosition(): Promise<Location.LocationObject> {
  const position = await Location.getCurrentPositionAsync(FIX_OPTIONS);
  if (Date.now() - position.timestamp <= OLDEST_FIX_MS) return position;
  return Location.getCurrentPositionAsync(FIX_OPTIONS);
}
