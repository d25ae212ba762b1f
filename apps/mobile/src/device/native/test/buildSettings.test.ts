import Constants from "expo-constants";

import { readApiUrl } from "../buildSettings";

jest.mock("expo-constants", () => ({
  expoConfig: { hostUri: "192.0.2.7:8081" },
}));

it("uses the build's address without its last slash", () => {
  Constants.expoConfig.extra = { apiUrl: "https://api.example.com/" };

  expect(readApiUrl()).toBe("https://api.example.com");
});

it("looks for the server beside Metro when the build has no address", () => {
  Constants.expoConfig.extra = { apiUrl: "" };

  expect(readApiUrl()).toBe("http://192.0.2.7:3000");
});
