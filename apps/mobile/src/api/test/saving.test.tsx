import { registerPerson, TEST_PASSWORD } from "@lednacek/dev/testing/people";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { fill, press } from "../../test/gestures";
import { openApp } from "../../test/openApp";
import { serverForScreens } from "../../test/serverForScreens";
import { unreliableApiFor } from "../../test/unreliableApiFor";

const server = serverForScreens();
const api = unreliableApiFor(server);

// Every form saves through the same hook and button, so the sign-in form stands for them all.
const SAVE = "POST /auth/login";
const saveButton = () => screen.getByRole("button", { name: "Přihlásit se" });

async function openFilledForm() {
  await registerPerson(server, { email: "jana@example.com" });
  const phone = await openApp(api);
  await fill("E-mail", "jana@example.com");
  await fill("Heslo", TEST_PASSWORD);
  return phone;
}

async function failToSave() {
  api.cutOff(SAVE);
  await press("Přihlásit se");
  await screen.findByText(/^Nedaří se spojit se serverem/);
  api.recover();
}

const WITH_REAL_NETWORK: Parameters<typeof jest.useFakeTimers>[0] = {
  doNotFake: ["nextTick", "setImmediate", "queueMicrotask"],
};

afterEach(() => jest.useRealTimers());

describe("offline", () => {
  it("shows the banner and disables saving", async () => {
    const phone = await openFilledForm();

    act(() => phone.setOnline(false));

    expect(screen.getByText("Jste offline")).toBeOnTheScreen();
    expect(saveButton()).toBeDisabled();
  });

  it("queues nothing for the connection's return", async () => {
    const phone = await openFilledForm();
    act(() => phone.setOnline(false));
    await act(async () =>
      fireEvent(screen.getByLabelText("Heslo"), "submitEditing"),
    );

    act(() => phone.setOnline(true));
    await failToSave();

    expect(api.calls.filter((call) => call === SAVE)).toHaveLength(1);
  });
});

describe("on a network that does not lead to the server", () => {
  async function loseServer() {
    await openFilledForm();
    api.cutOff(SAVE);
    api.cutOff("GET /health");
    await press("Přihlásit se");
    await screen.findByText("Jste offline");
  }

  it("shows the banner and disables saving", async () => {
    await loseServer();

    expect(saveButton()).toBeDisabled();
  });

  it("allows saving again once the server answers", async () => {
    jest.useFakeTimers({ ...WITH_REAL_NETWORK, advanceTimers: true });
    await loseServer();

    api.recover();
    await act(() => jest.advanceTimersByTimeAsync(3000));

    await waitFor(() => expect(saveButton()).toBeEnabled());
  });
});

describe("a save that fails", () => {
  it("goes through on a retry, with nothing typed again", async () => {
    await openFilledForm();
    await failToSave();

    await press("Přihlásit se");

    expect(
      await screen.findByRole("heading", { name: "Aktivity" }),
    ).toBeOnTheScreen();
  });

  it("is given up after 15 seconds without an answer", async () => {
    await openFilledForm();
    api.neverAnswer(SAVE);
    jest.useFakeTimers(WITH_REAL_NETWORK);
    await act(async () => fireEvent.press(saveButton()));

    await act(() => jest.advanceTimersByTimeAsync(14_999));
    expect(saveButton()).toBeBusy();
    await act(() => jest.advanceTimersByTimeAsync(1));

    expect(
      screen.getByText("Server neodpověděl včas. Zkuste to prosím znovu."),
    ).toBeOnTheScreen();
  });

  it("shows the message of a 403", async () => {
    await openFilledForm();
    api.refuse(SAVE, 403, { code: "blocked", message: "Účet je zablokovaný." });

    await press("Přihlásit se");

    expect(await screen.findByText("Účet je zablokovaný.")).toBeOnTheScreen();
  });

  it("puts the message of a 422 at its field", async () => {
    await openFilledForm();
    api.refuse(SAVE, 422, {
      code: "invalid",
      message: "Neplatné údaje.",
      fields: { email: "Tuhle adresu neznáme." },
    });

    await press("Přihlásit se");

    expect(
      await screen.findByHintText("Tuhle adresu neznáme."),
    ).toHaveAccessibleName("E-mail");
  });

  it("shows a 422 about a field that the form does not have", async () => {
    await openFilledForm();
    api.refuse(SAVE, 422, {
      code: "invalid",
      message: "Neplatné údaje.",
      fields: { code: "Chybí kód." },
    });

    await press("Přihlásit se");

    expect(await screen.findByText("Chybí kód.")).toBeOnTheScreen();
  });
});
