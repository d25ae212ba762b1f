import * as Linking from "expo-linking";
import { openBrowserAsync } from "expo-web-browser";

import { links } from "../links";

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }));
jest.mock("expo-linking", () => ({
  openURL: jest.fn(),
  addEventListener: jest.fn(),
  getLinkingURL: jest.fn(),
  clearInitialURL: jest.fn(),
}));

function arrive(url) {
  Linking.getLinkingURL.mockReturnValue(url);
  const [, receive] = Linking.addEventListener.mock.lastCall;
  receive({ url });
}

beforeEach(() => {
  Linking.clearInitialURL.mockImplementation(() =>
    Linking.getLinkingURL.mockReturnValue(null),
  );
});

it("opens a web page over the app", async () => {
  await links.open("https://example.com/privacy");

  expect(openBrowserAsync).toHaveBeenCalledWith("https://example.com/privacy");
});

it("hands a calendar subscription to the system", async () => {
  await links.open("webcal://example.com/club.ics");

  expect(Linking.openURL).toHaveBeenCalledWith("webcal://example.com/club.ics");
});

it("passes on the app's own links, and not Google's redirect", () => {
  const heard = [];
  links.subscribe((url) => heard.push(url));

  arrive("cz.lednacek.app:/oauthredirect?code=abc");
  arrive("lednacek://activities/1");

  expect(heard).toEqual(["lednacek://activities/1"]);
});

it("gives the link that started the app only once", async () => {
  Linking.getLinkingURL.mockReturnValue("lednacek://activities/1");

  const answers = [await links.getInitial(), await links.getInitial()];

  expect(answers).toEqual(["lednacek://activities/1", null]);
});

it("does not give a link that came to the open app again at the next start", async () => {
  links.subscribe(() => {});

  arrive("lednacek://activities/1");

  expect(await links.getInitial()).toBeNull();
});
