import { Platform } from "react-native";

afterEach(() => jest.restoreAllMocks());

/** Takes an adapter down one platform's path, under either preset. */
export function runningOn(system, version) {
  jest.replaceProperty(Platform, "OS", system);
  jest.spyOn(Platform, "Version", "get").mockReturnValue(version);
}
