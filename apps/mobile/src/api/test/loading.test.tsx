import { createActivity } from "@lednacek/dev/testing/clubs";
import { registerPerson } from "@lednacek/dev/testing/people";
import { act, screen, waitFor } from "@testing-library/react-native";

import {
  press,
  pullToRefresh,
  returnFromBackground,
} from "../../test/gestures";
import { openApp } from "../../test/openApp";
import { serverForScreens } from "../../test/serverForScreens";
import { unreliableApiFor } from "../../test/unreliableApiFor";

const server = serverForScreens();
const api = unreliableApiFor(server);

const EMPTY_HOME = "Zatím nejste v žádné aktivitě";
const UNREACHABLE = /^Nedaří se spojit se serverem/;

async function launchWithoutServer() {
  api.cutOff("GET /me");
  api.cutOff("GET /home");
  const phone = await openApp(api, await registerPerson(server));
  await screen.findByRole("button", { name: "Odhlásit se" });
  return phone;
}

async function openEmptyHome() {
  const person = await registerPerson(server);
  const phone = await openApp(api, person);
  await screen.findByText(EMPTY_HOME);
  return { person, phone };
}

describe("at launch", () => {
  it("asks for the user and for Home side by side", async () => {
    api.neverAnswer("GET /me");
    api.neverAnswer("GET /home");

    await openApp(api, await registerPerson(server));

    await waitFor(() =>
      expect(api.calls.toSorted()).toEqual(["GET /home", "GET /me"]),
    );
  });

  it("shows a spinner while the server is slow", async () => {
    api.neverAnswer("GET /home");

    await openApp(api, await registerPerson(server));

    expect(
      await screen.findByRole("progressbar", { name: "Načítání" }),
    ).toBeOnTheScreen();
  });

  it("says so when the server cannot be reached", async () => {
    await launchWithoutServer();

    expect(screen.getByText(UNREACHABLE)).toBeOnTheScreen();
  });

  it("is still signed in when a retry gets through", async () => {
    await launchWithoutServer();

    api.recover();
    await press("Zkusit znovu");

    expect(await screen.findByText(EMPTY_HOME)).toBeOnTheScreen();
  });

  it("loads by itself when the connection comes back", async () => {
    const phone = await launchWithoutServer();
    act(() => phone.setOnline(false));

    api.recover();
    act(() => phone.setOnline(true));

    expect(await screen.findByText(EMPTY_HOME)).toBeOnTheScreen();
  });

  it("explains a server error that brings no message", async () => {
    api.refuse("GET /home", 502);

    await openApp(api, await registerPerson(server));

    expect(
      await screen.findByText("Server má potíže. Zkuste to prosím za chvíli."),
    ).toBeOnTheScreen();
  });
});

describe("on a loaded screen", () => {
  it("shows fresh data after a return from the background", async () => {
    const { person } = await openEmptyHome();
    await createActivity(person, { name: "Ranní Džbán" });

    await returnFromBackground();

    expect(await screen.findAllByText("Ranní Džbán")).not.toHaveLength(0);
  });

  it("keeps what it shows when a refresh does not get through", async () => {
    await openEmptyHome();
    api.cutOff("GET /home");

    await pullToRefresh();

    await screen.findByText(UNREACHABLE);
    expect(screen.getByText(EMPTY_HOME)).toBeOnTheScreen();
  });

  it("says that Home may be out of date when a reload fails unasked", async () => {
    await openEmptyHome();
    api.refuse("GET /home", 502);

    await returnFromBackground();

    expect(await screen.findByText(/nemusí být aktuální/)).toBeOnTheScreen();
  });

  it("puts the server's message in place of data that is now forbidden", async () => {
    await openEmptyHome();
    api.refuse("GET /home", 403, {
      code: "notMember",
      message: "Tohle vidí jen členové.",
    });

    await returnFromBackground();

    await screen.findByText("Tohle vidí jen členové.");
    expect(screen.queryByText(EMPTY_HOME)).toBeNull();
  });

  it("signs out when the server no longer knows the token", async () => {
    const { person, phone } = await openEmptyHome();
    await person.post("/auth/logout");

    await returnFromBackground();

    await screen.findByRole("button", { name: "Přihlásit se" });
    expect(phone.answers.storedToken).toBeNull();
  });
});
