import { exchangeCodeAsync } from "expo-auth-session";
import { openAuthSessionAsync } from "expo-web-browser";

import { makeGoogle } from "../google";

jest.mock("expo-application", () => ({ applicationId: "cz.lednacek.app" }));
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: {},
  CryptoEncoding: {},
  getRandomValues: (bytes) => bytes.fill(1),
  digestStringAsync: async (_algorithm, text) => `digestOf${text}`,
}));
jest.mock("expo-auth-session", () => ({
  ...jest.requireActual("expo-auth-session"),
  exchangeCodeAsync: jest.fn(async ({ code }) => ({
    idToken: `token-for-${code}`,
  })),
}));

const google = makeGoogle("client-id");

function askedOfGoogle(name) {
  return new URL(openAuthSessionAsync.mock.lastCall[0]).searchParams.get(name);
}

function googleRedirectsWith(query, state) {
  openAuthSessionAsync.mockImplementation(async (_url, redirectUri) => ({
    type: "success",
    url: `${redirectUri}?${query}&state=${state ?? askedOfGoogle("state")}`,
  }));
}

beforeEach(() => googleRedirectsWith("code=abc"));

afterEach(() => jest.useRealTimers());

it("exchanges the code for an ID token", async () => {
  expect(await google.getIdToken()).toBe("token-for-abc");
});

it("asks Google to return to the app's id, with one slash", async () => {
  await google.getIdToken();

  expect(askedOfGoogle("redirect_uri")).toBe("cz.lednacek.app:/oauthredirect");
});

it("proves the exchange with the verifier of its challenge", async () => {
  await google.getIdToken();

  const { extraParams } = exchangeCodeAsync.mock.lastCall[0];
  expect(askedOfGoogle("code_challenge")).toBe(
    `digestOf${extraParams.code_verifier}`,
  );
});

it("gives nothing when the user closes the page", async () => {
  openAuthSessionAsync.mockResolvedValue({ type: "cancel" });

  expect(await google.getIdToken()).toBeNull();
});

it("gives nothing when the user declines on Google's page", async () => {
  googleRedirectsWith("error=access_denied");

  expect(await google.getIdToken()).toBeNull();
});

it("fails on an answer to some other request", async () => {
  googleRedirectsWith("code=abc", "another-state");

  await expect(google.getIdToken()).rejects.toThrow("state_mismatch");
});

it("gives up on an exchange that goes unanswered for fifteen seconds", async () => {
  jest.useFakeTimers();
  exchangeCodeAsync.mockReturnValueOnce(new Promise(() => {}));

  const outcome = google.getIdToken().catch((error) => error.message);
  await jest.advanceTimersByTimeAsync(15_000);

  expect(await outcome).toBe("Google sent no ID token.");
});
