import { fixAt } from "@lednacek/dev/device/positions";
import { makeTestDevice } from "@lednacek/dev/device/testDevice";
import {
  guardianDecides,
  registerChild,
} from "@lednacek/dev/testing/guardians";
import { registerPerson } from "@lednacek/dev/testing/people";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { fill, press } from "../../../test/gestures";
import { launchApp, openApp } from "../../../test/openApp";
import { serverForScreens } from "../../../test/serverForScreens";

const server = serverForScreens();

async function openEditor(answers = {}) {
  const phone = await openApp(server, await registerPerson(server), answers);
  await press("Vytvořit aktivitu");
  await screen.findByLabelText("Název");
  return phone;
}

async function fillNames() {
  await fill("Název", "Ranní Džbán");
  await fill("Název místa", "Koupaliště Džbán");
}

it("acceptance 3: a Saturday rule from November to March lists only Saturdays inside the season", async () => {
  await server.setClock("2026-10-05T12:00:00+02:00");
  await openEditor({ dates: ["2026-11-01", "2027-03-31"], times: ["08:00"] });
  await fillNames();
  await press("Moje poloha");
  await press("Začátek sezony");
  await press("Konec sezony");
  await press("Den v týdnu");
  await press("Sobota");
  await press("Začátek");

  await press("Vytvořit aktivitu");

  await screen.findByText("Sezona 1. 11. 2026 – 31. 3. 2027");
  const sessions = screen.getAllByText(/ ve? \d+:\d\d$/);
  expect(
    sessions.map(({ props }) => props.children.replace(/\s/g, " ")),
  ).toEqual([
    "Sobota 7. 11. v 8:00",
    "Sobota 14. 11. v 8:00",
    "Sobota 21. 11. v 8:00",
    "Sobota 28. 11. v 8:00",
    "Sobota 5. 12. v 8:00",
  ]);
});

it("needs nothing but a name, a place name and a pin", async () => {
  await openEditor();

  await press("Vytvořit aktivitu");

  const errors = await screen.findAllByRole("alert");
  expect(errors.map(({ props }) => props.children)).toEqual([
    "Napište alespoň 3 znaky.",
    "Vyplňte prosím toto pole.",
    "Označte, kde se scházíte.",
  ]);
});

it("suggests a year's season for another type of activity", async () => {
  await openEditor();

  await press("Jiná aktivita");

  expect(await screen.findByText("8. 1. 2028")).toBeOnTheScreen();
});

it("keeps a picked end of the season when the type changes", async () => {
  await openEditor({ dates: ["2027-06-30"] });
  await press("Konec sezony");

  await press("Jiná aktivita");

  expect(screen.getByText("30. 6. 2027")).toBeOnTheScreen();
});

it("saves a second day at the first one's hour", async () => {
  await openEditor();
  await fillNames();
  await press("Moje poloha");

  await press("Přidat další den");
  await press("Vytvořit aktivitu");

  expect(await screen.findByText("Po, Ne 9:00–10:00")).toBeOnTheScreen();
});

it("names a repeated rule until either of the two is changed", async () => {
  async function setWeekday(rule: number, day: string) {
    fireEvent.press(
      screen.getAllByRole("button", { name: "Den v týdnu" })[rule],
    );
    await press(day);
  }
  await openEditor();
  await press("Přidat další den");
  await setWeekday(0, "Pátek");
  await setWeekday(1, "Pátek");
  await press("Vytvořit aktivitu");
  const error = await screen.findByText("Pátek 9:00 už v rozvrhu je.");

  await setWeekday(0, "Sobota");

  expect(error).not.toBeOnTheScreen();
});

it("does not offer a child to show the activity in Discover", async () => {
  const child = await registerChild(server);
  await guardianDecides(server, "approved");
  await openApp(server, child);

  await press("Vytvořit aktivitu");

  expect(await screen.findByText("Jen na pozvánku")).toBeOnTheScreen();
  expect(screen.queryByRole("switch")).toBeNull();
});

describe("the pin", () => {
  const coordinates = () => screen.getByLabelText("Souřadnice");

  it("is set by a tap on the map", async () => {
    await openEditor();
    await press("Vybrat na mapě");

    fireEvent(screen.getByLabelText("Mapa pro výběr místa"), "press", {
      lat: 50.0951,
      lng: 14.3282,
    });
    await press("Použít toto místo");

    expect(coordinates()).toHaveDisplayValue("50.09510N, 14.32820E");
  });

  it("is set from the phone's position", async () => {
    await openEditor({ location: fixAt({ lat: 49.23, lng: 16.51 }) });

    await press("Moje poloha");

    expect(coordinates()).toHaveDisplayValue("49.23000N, 16.51000E");
  });

  it("leads to the settings when access to the position is denied", async () => {
    const phone = await openEditor({ location: { kind: "denied" } });

    await press("Moje poloha");

    await waitFor(() => expect(phone.records.settingsOpened).toBe(1));
  });

  it("can be pasted in a build without a map", async () => {
    const { token } = await registerPerson(server);
    const phone = makeTestDevice({ storedToken: token });
    phone.device.MapView = null;
    await launchApp(server, phone);
    await press("Vytvořit aktivitu");
    await fillNames();

    await fill("Souřadnice", `50°02'06.0"N 14°24'36.0"E`);
    await press("Vytvořit aktivitu");

    expect(await screen.findByText("50.03500N, 14.41000E")).toBeOnTheScreen();
  });
});
