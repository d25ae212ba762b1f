import NetInfo from "@react-native-community/netinfo";

import { makeNetwork } from "../network";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

it.each([
  [{ isConnected: true, isInternetReachable: false }, true],
  [{ isConnected: null }, true],
  [{ isConnected: false }, false],
])("reads %j as online: %s", (state, isOnline) => {
  NetInfo.addEventListener.mockImplementation((listener) => listener(state));
  const heard = [];

  makeNetwork().subscribe((value) => heard.push(value));

  expect(heard).toEqual([isOnline]);
});
